import type { InboxSummary, ThreadRow } from '../api/generated';
import type { QueuedAction } from '../store/queue/types';
import { isUnsentStatus } from './draftStatus';
import { getReplyState } from './replyState';
import type { ThreadView } from './threadView';

export type InboxCounts = Pick<
  InboxSummary,
  'needsYouCount' | 'olderHighPriorityCount' | 'snoozedCount'
>;

interface CountOptions {
  /** The loaded rows, before queued actions. */
  rows: ThreadRow[];
  /** The loaded rows that remain after queued actions. */
  threads: ThreadView[];
  hasMoreThreads: boolean;
  /** The actions that the summary may not reflect. */
  actions: QueuedAction[];
}

function hasUnsentReply({ thread, replyAction }: ThreadView): boolean {
  return isUnsentStatus(getReplyState(thread, replyAction, false).status);
}

/** The counts in Home's header, consistent with the rows below it. */
export function getInboxCounts(
  summary: InboxSummary,
  { rows, threads, hasMoreThreads, actions }: CountOptions,
): InboxCounts {
  function countThreads(serverCount: number, isCounted: (row: ThreadRow) => boolean): number {
    const unloadedCount = hasMoreThreads ? serverCount - rows.filter(isCounted).length : 0;
    return threads.filter(({ thread }) => isCounted(thread)).length + Math.max(0, unloadedCount);
  }

  // A reply can also fail in the queue, which the server does not see.
  const unsentCount = threads.filter(view => !view.thread.needsYou && hasUnsentReply(view)).length;
  const snoozeCount = actions.filter(({ type }) => type === 'snoozeThread').length;
  const unsnoozeCount = actions.filter(({ type }) => type === 'unsnoozeThread').length;
  return {
    needsYouCount: countThreads(summary.needsYouCount, row => row.needsYou) + unsentCount,
    olderHighPriorityCount: countThreads(
      summary.olderHighPriorityCount,
      row => row.isOlder && row.priority === 'high',
    ),
    snoozedCount: Math.max(0, summary.snoozedCount + snoozeCount - unsnoozeCount),
  };
}
