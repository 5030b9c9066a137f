import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getErrorMessage } from '../../api/errors';
import { useProposalActions } from '../../hooks/useProposalActions';
import { i18n } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { retryAction } from '../../store/queue/thunks';
import { spacing } from '../../theme';
import type { ProposalView } from '../../utils/proposalViews';
import { Button, Card, Column, Row } from '../ui';
import AcceptanceProgress from './AcceptanceProgress';
import ProposalSummary from './ProposalSummary';

interface Props {
  view: ProposalView;
  /** Replaces the immediate acceptance. */
  onAccept?: () => void;
  /** Ends the summary row. */
  trailing?: ReactNode;
}

function getAcceptanceError({ acceptance }: ProposalView): string | undefined {
  if (acceptance?.status !== 'failed') {
    return undefined;
  }
  return acceptance.errorCode
    ? getErrorMessage({ status: null, code: acceptance.errorCode })
    : i18n.t('day.proposal.attemptsExhausted', { count: acceptance.attempts });
}

export default function ProposalCard({ view, onAccept, trailing }: Props) {
  const { proposal, state, acceptance } = view;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { acceptProposal, declineProposal } = useProposalActions();
  const hasFailed = state === 'failed';
  const canRetry = proposal.canAccept && acceptance?.errorCode !== 'proposal_expired';

  function handleAccept() {
    if (acceptance && acceptance.errorCode === null) {
      dispatch(retryAction(acceptance.id));
    } else if (onAccept) {
      onAccept();
    } else {
      acceptProposal(proposal, { title: acceptance?.payload.title });
    }
  }

  return (
    <Container $gap="md">
      <Summary $justify="center">
        <ProposalSummary proposal={proposal} error={getAcceptanceError(view)} trailing={trailing} />
      </Summary>
      {state === 'queued' || state === 'booking' ? (
        <AcceptanceProgress view={view} />
      ) : (
        <Row $gap="sm" $wrap>
          <Button
            label={t(hasFailed ? 'day.proposal.dismiss' : 'day.proposal.decline')}
            variant="neutral"
            fillsRow
            onPress={() => declineProposal(proposal)}
          />
          {(!hasFailed || canRetry) && (
            <Button
              label={t(hasFailed ? 'common.retry' : 'day.proposal.accept')}
              fillsRow
              onPress={handleAccept}
            />
          )}
        </Row>
      )}
    </Container>
  );
}

const Container = styled(Card)`
  flex-grow: 1;
  padding: 14px ${spacing.lg}px;
`;

const Summary = styled(Column)`
  flex-grow: 1;
`;
