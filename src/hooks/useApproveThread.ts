import { useCallback } from 'react';
import type { ThreadRow } from '../api/generated';
import type { DraftApproval } from '../store/queue/draftActions';
import { getReplyProposal } from '../utils/draftApproval';
import { useMailActions } from './useMailActions';
import { useProposalActions } from './useProposalActions';

/** A reply that announces a proposal is sent only by accepting that proposal. */
export function useApproveThread() {
  const { sendDraft } = useMailActions();
  const { acceptProposal } = useProposalActions();

  return useCallback(
    (thread: ThreadRow, reply?: DraftApproval, options?: { onUndone?: () => void }): void => {
      const proposal = getReplyProposal(thread);
      if (proposal) {
        acceptProposal(proposal, { ...options, reply });
      } else if (reply) {
        const isAutoSend = thread.approvalMode === 'auto_send' && reply.body === thread.draft?.body;
        sendDraft(reply, { ...options, isAutoSend });
      }
    },
    [acceptProposal, sendDraft],
  );
}
