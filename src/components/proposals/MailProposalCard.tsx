import { useState, type ReactNode } from 'react';
import { useGetThreadQuery } from '../../api/generated';
import { useProposalActions } from '../../hooks/useProposalActions';
import { useUnconfirmedActions } from '../../hooks/useUnconfirmedActions';
import type { ProposalView } from '../../utils/proposalViews';
import { getReplyState } from '../../utils/replyState';
import { buildThreadView } from '../../utils/threadView';
import ReplyPreviewSheet from '../drafts/ReplyPreviewSheet';
import ProposalCard from './ProposalCard';

interface Props {
  view: ProposalView;
  threadId: string;
  trailing?: ReactNode;
  onOpenThread: (threadId: string) => void;
}

/** A proposal that answers an email. Accept first shows the reply that it would send. */
export default function MailProposalCard({ view, threadId, trailing, onOpenThread }: Props) {
  const query = useGetThreadQuery({ threadId });
  const actions = useUnconfirmedActions(query);
  const { acceptProposal } = useProposalActions();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  // A cached thread can hold the reply to an earlier proposal, which names another time.
  const thread = query.currentData?.proposal?.id === view.proposal.id ? query.currentData : null;
  const reply =
    thread && getReplyState(thread, buildThreadView(thread, actions).replyAction, false);

  function handleAccept() {
    if (reply?.status === 'none') {
      acceptProposal(view.proposal);
    } else if (reply?.approvalMode && reply.approvalMode !== 'edit') {
      setIsPreviewOpen(true);
    } else {
      onOpenThread(threadId);
    }
  }

  return (
    <>
      <ProposalCard view={view} trailing={trailing} onAccept={handleAccept} />
      {isPreviewOpen && thread && reply?.content && (
        <ReplyPreviewSheet
          thread={thread}
          content={reply.content}
          onEdit={() => onOpenThread(threadId)}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </>
  );
}
