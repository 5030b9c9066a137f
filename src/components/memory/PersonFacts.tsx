import Brain from 'lucide-react-native/icons/brain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import type { PersonResponse } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getFirstName } from '../../utils/participant';
import { getSubjectLabel } from '../../utils/threadText';
import { EmptyCard, ExpandableListCard, Icon, ListRow } from '../ui';
import MemoryItemMenu from './MemoryItemMenu';

interface Props {
  person: PersonResponse;
  onOpenThread: (threadId: string) => void;
}

export default function PersonFacts({ person, onOpenThread }: Props) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormat();

  if (person.facts.length === 0) {
    const message = person.privateRule
      ? t('memory.person.noFactsWhilePrivate')
      : t('memory.person.noFacts', { name: getFirstName(person) });
    return <EmptyCard icon={Brain} message={message} />;
  }
  return (
    <ExpandableListCard>
      {person.facts.map(fact => (
        <MemoryItemMenu key={fact.id} item={fact} onOpenThread={onOpenThread}>
          {openMenu => (
            <ListRow
              title={fact.content}
              detail={t('memory.person.factSource', {
                subject: getSubjectLabel({ subject: fact.sourceSubject }),
                date: formatDayMonth(fact.sourceAt),
              })}
              indicator={<Icon icon={Ellipsis} size={18} color="labelSecondary" />}
              onPress={openMenu}
            />
          )}
        </MemoryItemMenu>
      ))}
    </ExpandableListCard>
  );
}
