import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useGetThreadQuery, type MessageResponse, type Participant } from '../api/generated';
import type { DraftContent } from '../store/queue/draftActions';
import { useAccounts } from './useAccounts';
import { useSavedDrafts } from './useSavedDrafts';

const FORWARD_PREFIX = /^fwd?\s*:/i;

export interface ComposeParams {
  draftId?: string;
  to?: Participant[];
  forward?: { threadId: string; messageId: string };
}

function buildForwardFields({ id, subject }: MessageResponse): Partial<DraftContent> {
  return {
    subject: FORWARD_PREFIX.test(subject) ? subject : `Fwd: ${subject}`,
    origin: { kind: 'forward', sourceMessageId: id },
  };
}

/** Finds what the editor starts with. It reads only cached data, so composing works offline. */
export function useComposeSource({ draftId: savedDraftId, to = [], forward }: ComposeParams) {
  const [draftId] = useState(() => savedDraftId ?? createUuid());
  const accounts = useAccounts();
  const { query: draftsQuery, drafts } = useSavedDrafts();
  const threadQuery = useGetThreadQuery(forward ? { threadId: forward.threadId } : skipToken);
  const savedDraft = drafts.find(({ content }) => content.draftId === draftId);
  const original = threadQuery.data?.messages.find(({ id }) => id === forward?.messageId);

  function buildContent(): DraftContent | undefined {
    const emptyContent = { draftId, threadId: null, to, cc: [], subject: '', body: '' };
    if (savedDraftId) {
      return savedDraft?.content;
    }
    if (forward) {
      return original && { ...emptyContent, ...buildForwardFields(original) };
    }
    const account = accounts.find(({ isWritable }) => isWritable) ?? accounts[0];
    return { ...emptyContent, origin: { kind: 'new', accountId: account.id } };
  }

  // Retained, because a draft that is sent, discarded or emptied leaves the saved drafts.
  const [retainedContent, setRetainedContent] = useState<DraftContent>();
  const initialContent = retainedContent ?? buildContent();
  if (initialContent !== retainedContent) {
    setRetainedContent(initialContent);
  }

  return {
    query: savedDraftId ? draftsQuery : threadQuery,
    initialContent,
    savedDraft,
    original,
    fixedFromAddress:
      savedDraft?.serverDraft?.fromAddress ?? threadQuery.data?.replyDefaults?.fromAddress,
  };
}
