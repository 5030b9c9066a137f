import { useCallback } from 'react';
import type { ThreadRow } from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import type { DraftApproval } from '../store/queue/draftActions';
import { retryFailedSave, type UndoOptions } from '../store/queue/thunks';
import { getReplyProposal, isAutoSendReply } from '../utils/draftApproval';
import { useMailActions } from './useMailActions';
import { useProposalActions } from './useProposalActions';

/** A reply that announces a proposal is sent only by accepting that proposal. */
export function useApproveThread() {
  const dispatch = useAppDispatch();
  const { sendDraft } = useMailActions();
  const { acceptProposal } = useProposalActions();

  return useCallback(
    (thread: ThreadRow, reply?: DraftApproval, options?: UndoOptions): void => {
      if (reply) {
        dispatch(retryFailedSave(reply.draftId));
      }
      const proposal = getReplyProposal(thread);
      if (proposal) {
        acceptProposal(proposal, { ...options, reply });
      } else if (reply) {
        sendDraft(reply, { ...options, isAutoSend: isAutoSendReply(thread, reply) });
      }
    },
    [acceptProposal, dispatch, sendDraft],
  );
}
