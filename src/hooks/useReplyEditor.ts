import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { RegenerateDraftRequest, ThreadResponse } from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import type { DraftContent } from '../store/queue/draftActions';
import { enqueueAction, removeFailedDraftActions, undoAction } from '../store/queue/thunks';
import { isDraftClosed, requiresSendAnyway } from '../utils/draftStatus';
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

function getEditorContent({ thread, reply, replyAction }: OpenThreadView, newDraftId: string) {
  const emptyReply = buildEmptyReply(thread, newDraftId);
  // Text for a draft that another device sent or discarded continues as a new draft.
  if (reply.content && isDraftClosed(replyAction)) {
    return { ...reply.content, draftId: newDraftId, origin: emptyReply?.origin };
  }
  return reply.content ?? emptyReply;
}

/** The text lives in the action queue, so every keystroke is persisted and outlasts a refetch. */
export function useReplyEditor(view: OpenThreadView) {
  const { thread, reply, replyAction } = view;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const approveThread = useApproveThread();
  const { generateDraft, regenerateDraft, ...generation } = useDraftGeneration(thread.threadId);
  const [newDraftId, setNewDraftId] = useState(() => createUuid());
  const [failedInstruction, setFailedInstruction] = useState('');

  // Once the ID belongs to a draft, the next hand-written reply needs another.
  if (reply.content?.draftId === newDraftId) {
    setNewDraftId(createUuid());
  }

  function saveReply(content: DraftContent): void {
    dispatch(enqueueAction({ type: 'saveDraft', payload: content }));
    dispatch(removeFailedDraftActions(content));
  }

  /** A failed action may hold the only copy of the text, which Undo and Regenerate need saved. */
  function saveFailedReply(content: DraftContent): void {
    if (replyAction?.status === 'failed') {
      saveReply(content);
    }
  }

  function sendReply(content: DraftContent): void {
    saveFailedReply(content);
    const sendAnyway = requiresSendAnyway(reply.status);
    approveThread(thread, { ...content, lastSeenMessageId: thread.latestMessageId, sendAnyway });
  }

  async function regenerateReply(content: DraftContent, request: RegenerateDraftRequest) {
    const wasEdited = reply.status !== 'proposed';
    saveFailedReply(content);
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
    content: getEditorContent(view, newDraftId),
    failedInstruction,
    saveReply,
    sendReply,
    generateReply: () => generateDraft(replyAction?.subjectId ?? newDraftId),
    regenerateReply,
    cancelSend: (submissionId: string) => dispatch(undoAction(submissionId)),
  };
}
