import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { RegenerateDraftRequest, ThreadResponse } from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import type { DraftContent } from '../store/queue/draftActions';
import { enqueueAction, undoAction } from '../store/queue/thunks';
import { useApproveThread } from './useApproveThread';
import { useDraftGeneration } from './useDraftGeneration';
import type { OpenThreadView } from './useThread';
import { useToast } from './useToast';

export type ReplyEditor = ReturnType<typeof useReplyEditor>;

function buildEmptyReply(thread: ThreadResponse, draftId: string): DraftContent | null {
  const { threadId, replyDefaults } = thread;
  return (
    replyDefaults && {
      ...replyDefaults.replyOptions.reply,
      draftId,
      threadId,
      body: '',
      origin: { kind: 'reply', sourceMessageId: replyDefaults.sourceMessageId },
    }
  );
}

/** The text lives in the action queue, so every keystroke is persisted and outlasts a refetch. */
export function useReplyEditor({ thread, reply, replyAction }: OpenThreadView) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const approveThread = useApproveThread();
  const { regenerateDraft, ...generation } = useDraftGeneration(thread.threadId);
  const [newDraftId, setNewDraftId] = useState(() => createUuid());
  const [failedInstruction, setFailedInstruction] = useState('');

  // Once the ID belongs to a draft, the next hand-written reply needs another.
  if (reply.content?.draftId === newDraftId) {
    setNewDraftId(createUuid());
  }

  function saveReply(content: DraftContent): void {
    dispatch(enqueueAction({ type: 'saveDraft', payload: content }));
  }

  function sendReply(content: DraftContent): void {
    // The failed action may hold the only copy of the text, which Undo must bring back.
    if (replyAction?.status === 'failed') {
      saveReply(content);
    }
    const sendAnyway = reply.status === 'held' || reply.status === 'unknown';
    approveThread(thread, { ...content, lastSeenMessageId: thread.latestMessageId, sendAnyway });
  }

  async function regenerateReply(content: DraftContent, request: RegenerateDraftRequest) {
    const wasEdited = reply.status !== 'proposed';
    const isWritten = await regenerateDraft(content.draftId, request);
    setFailedInstruction(isWritten ? '' : (request.instruction ?? ''));
    if (isWritten && wasEdited) {
      const action = { label: t('common.undo'), onPress: () => saveReply(content) };
      showToast({ message: t('thread.regenerate.done'), action });
    }
  }

  return {
    ...generation,
    reply,
    /** Null when there is nobody to answer. */
    content: reply.content ?? buildEmptyReply(thread, newDraftId),
    failedInstruction,
    saveReply,
    sendReply,
    regenerateReply,
    cancelSend: (submissionId: string) => dispatch(undoAction(submissionId)),
  };
}
