import type { ProposalResponse } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { selectIsQueueBlocked, selectProposalActions } from '../store/queue/selectors';
import { buildProposalViews, type ProposalView } from '../utils/proposalViews';
import { useUnconfirmedActions } from './useUnconfirmedActions';

/** Applies the queue to `proposals`, which come from `query`. */
export function useProposalViews(
  proposals: ProposalResponse[],
  query: Parameters<typeof useUnconfirmedActions>[0],
): ProposalView[] {
  const actions = useUnconfirmedActions(query, selectProposalActions);
  const isQueueBlocked = useAppSelector(selectIsQueueBlocked);

  return buildProposalViews(proposals, actions, isQueueBlocked);
}
