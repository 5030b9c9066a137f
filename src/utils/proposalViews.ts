import type { DayResponse, ProposalResponse } from '../api/generated';
import type { QueuedAction } from '../store/queue/types';
import { containsInstant } from './timelineLayout';

type ProposalState = 'pending' | 'queued' | 'booking' | 'failed';

/** A proposal with the user's unconfirmed decision applied. */
export interface ProposalView {
  proposal: ProposalResponse;
  state: ProposalState;
  acceptance?: QueuedAction<'acceptProposal'>;
}

export function findLastProposalAction(
  actions: QueuedAction[],
  proposalId: string,
): QueuedAction | undefined {
  return actions
    .filter(({ payload }) => 'proposalId' in payload && payload.proposalId === proposalId)
    .at(-1);
}

function getServerState({ status }: ProposalResponse): ProposalState {
  if (status === 'accepted') {
    return 'booking';
  }
  return status === 'failed' ? 'failed' : 'pending';
}

function getAcceptanceState({ status }: QueuedAction, isQueueBlocked: boolean): ProposalState {
  if (status === 'failed') {
    return 'failed';
  }
  return status === 'pending' && isQueueBlocked ? 'queued' : 'booking';
}

/** Omits the proposals that `actions` decline. */
export function buildProposalViews(
  proposals: ProposalResponse[],
  actions: QueuedAction[],
  isQueueBlocked: boolean,
): ProposalView[] {
  return proposals.flatMap((proposal): ProposalView[] => {
    const action = findLastProposalAction(actions, proposal.id);
    switch (action?.type) {
      case 'acceptProposal':
        return [
          { proposal, state: getAcceptanceState(action, isQueueBlocked), acceptance: action },
        ];
      case 'declineProposal':
        return [];
      case 'undoAccept':
        return [{ proposal, state: 'pending' }];
      default:
        return [{ proposal, state: getServerState(proposal) }];
    }
  });
}

/** The proposals of `day`, and the accepted search results that it lacked at `fetchedAt`. */
export function listDayProposals(
  day: DayResponse,
  actions: QueuedAction[],
  fetchedAt: number,
): ProposalResponse[] {
  const listedIds = new Set(day.proposals.map(({ id }) => id));
  const searchResults = actions
    .filter(({ completedAt }) => completedAt === null || completedAt > fetchedAt)
    .flatMap(action => (action.type === 'acceptProposal' && action.payload.searchResult) || [])
    .filter(({ id, newStart }) => !listedIds.has(id) && containsInstant(day, newStart));
  return [...searchResults, ...day.proposals];
}
