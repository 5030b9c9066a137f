import { useTranslation } from 'react-i18next';
import type { MemoryItemResponse, PersonResponse } from '../../api/generated';
import { useCommitmentText } from '../../hooks/useCommitmentText';
import { getFirstName } from '../../utils/participant';
import { ExpandableListCard, Section } from '../ui';
import BlockTimeButton from './BlockTimeButton';
import CommitmentRow from './CommitmentRow';
import NudgeButton from './NudgeButton';

const COLLAPSED_DONE_COUNT = 2;

interface Props {
  person: PersonResponse;
  onOpenThread: (threadId: string) => void;
  onOpenProposal: (date: string, proposalId: string) => void;
}

export default function PersonCommitments({ person, onOpenThread, onOpenProposal }: Props) {
  const { t } = useTranslation();
  const { getDueText } = useCommitmentText();
  const openCommitments = person.commitments.filter(({ status }) => status === 'open');
  const doneCommitments = person.commitments.filter(({ status }) => status === 'done');

  function getOwnerName({ direction }: MemoryItemResponse) {
    return direction === 'owed_by_user' ? t('memory.person.you') : getFirstName(person);
  }

  function renderAction(commitment: MemoryItemResponse) {
    if (commitment.direction === 'owed_by_user') {
      return <BlockTimeButton commitment={commitment} onOpenProposal={onOpenProposal} />;
    }
    if (person.followUpIds.includes(commitment.id)) {
      return <NudgeButton item={commitment} onOpenThread={onOpenThread} />;
    }
    return null;
  }

  return (
    <>
      {openCommitments.length > 0 && (
        <Section title={t('memory.person.openCommitments')}>
          <ExpandableListCard>
            {openCommitments.map(commitment => (
              <CommitmentRow
                key={commitment.id}
                commitment={commitment}
                detail={`${getOwnerName(commitment)} · ${getDueText(commitment)}`}
                action={renderAction(commitment)}
                onOpenThread={onOpenThread}
              />
            ))}
          </ExpandableListCard>
        </Section>
      )}
      {doneCommitments.length > 0 && (
        <Section title={t('memory.person.doneCommitments')}>
          <ExpandableListCard collapsedRowCount={COLLAPSED_DONE_COUNT}>
            {doneCommitments.map(commitment => (
              <CommitmentRow
                key={commitment.id}
                commitment={commitment}
                detail={getOwnerName(commitment)}
                onOpenThread={onOpenThread}
              />
            ))}
          </ExpandableListCard>
        </Section>
      )}
    </>
  );
}
