import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ProposalResponse } from '../../api/generated';
import { useProposalText } from '../../hooks/useProposalText';
import { Text } from '../ui';

interface Props {
  proposal: ProposalResponse;
}

/** "Today 14:00 → Wed 10:30 · all free" */
export default function ProposalTimes({ proposal }: Props) {
  const { t } = useTranslation();
  const { getStartTime, getTitle } = useProposalText();

  return (
    <Text aria-label={getTitle(proposal)} variant="detail" color="labelSecondary">
      {proposal.previousStart !== null && (
        <>
          <PreviousTime variant="detail" color="labelSecondary">
            {getStartTime(proposal.previousStart)}
          </PreviousTime>
          {'  →  '}
        </>
      )}
      <Text variant="detail" weight="semibold">
        {getStartTime(proposal.newStart)}
      </Text>
      {proposal.areAttendeesFree && ` · ${t('day.proposal.allFree')}`}
    </Text>
  );
}

const PreviousTime = styled(Text)`
  text-decoration-line: line-through;
`;
