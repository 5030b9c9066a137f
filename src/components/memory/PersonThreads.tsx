import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useListPersonThreadsQuery, type Participant } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getFirstName } from '../../utils/participant';
import { getSubjectLabel } from '../../utils/threadText';
import { EmptyCard, ExpandableListCard, ListRow, QueryView, SkeletonRows } from '../ui';

interface Props {
  person: Participant;
  onOpenThread: (threadId: string) => void;
}

export default function PersonThreads({ person, onOpenThread }: Props) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormat();
  const query = useListPersonThreadsQuery({ address: person.address });

  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />} showsOfflineBanner={false}>
      {({ items: threads }) =>
        threads.length === 0 ? (
          <EmptyCard
            icon={Mail}
            message={t('memory.person.noThreads', { name: getFirstName(person) })}
          />
        ) : (
          <ExpandableListCard>
            {threads.map(thread => (
              <ListRow
                key={thread.threadId}
                title={getSubjectLabel(thread)}
                detail={formatRelativeDay(thread.receivedAt)}
                onPress={() => onOpenThread(thread.threadId)}
              />
            ))}
          </ExpandableListCard>
        )
      }
    </QueryView>
  );
}
