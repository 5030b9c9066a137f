import type {
  AccountResponse,
  DraftResponse,
  PageAccountResponse,
  ThreadRow,
} from '../../../src/api/generated';
import { patchResponse } from '../routes';

export const UNSENT_STATUSES = ['failed', 'held', 'unknown'] as const;

export function patchDraft(thread: ThreadRow, changes: Partial<DraftResponse>): ThreadRow {
  const draft = thread.draft && { ...thread.draft, ...changes };
  return { ...thread, approvalMode: null, draft, proposal: null };
}

export function patchLastAccount(changes: Partial<AccountResponse>) {
  return patchResponse<PageAccountResponse>(({ items }) => ({
    items: items.map(account => (account === items.at(-1) ? { ...account, ...changes } : account)),
  }));
}
