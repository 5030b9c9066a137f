import type { ThreadRow } from '../api/generated';
import type { QueuedAction } from '../store/queue/types';
import { getReplyState } from './replyState';
import { buildThreadView, type ThreadView } from './threadView';

const MAX_COLLAPSING_ROWS = 3;

export interface ThreadItem extends ThreadView {
  type: 'thread';
  key: string;
  /** Removed, and shown only until it has collapsed. */
  isCollapsing: boolean;
  startsCard: boolean;
  endsCard: boolean;
}

export type InboxItem = ThreadItem | { type: 'olderDivider' | 'lowPriorityAction'; key: string };

interface InboxOptions {
  accountId: string | undefined;
  actions: QueuedAction[];
  isQueueBlocked: boolean;
}

function isOnHome({ thread, isDismissed, replyAction }: ThreadView, isQueueBlocked: boolean) {
  const status = replyAction && getReplyState(thread, replyAction, isQueueBlocked).status;
  return !isDismissed && status !== 'sending';
}

export function listInboxThreads(
  rows: ThreadRow[],
  { accountId, actions, isQueueBlocked }: InboxOptions,
): ThreadView[] {
  return rows
    .filter(row => accountId === undefined || row.accountId === accountId)
    .map(row => buildThreadView(row, actions))
    .filter(view => isOnHome(view, isQueueBlocked));
}

function buildThreadItem(view: ThreadView, isCollapsing: boolean): ThreadItem {
  const key = view.thread.threadId;
  return { ...view, type: 'thread', key, isCollapsing, startsCard: false, endsCard: false };
}

function buildThreadItems(views: ThreadView[], previousViews: ThreadView[]): ThreadItem[] {
  const items = views.map(view => buildThreadItem(view, false));
  const threadIds = new Set(items.map(item => item.key));
  const removedViews = previousViews.filter(view => !threadIds.has(view.thread.threadId));
  if (removedViews.length <= MAX_COLLAPSING_ROWS) {
    for (const view of removedViews) {
      items.splice(previousViews.indexOf(view), 0, buildThreadItem(view, true));
    }
  }
  return items;
}

/** The list's items. A thread that is only in `previousViews` keeps its index while it collapses. */
export function buildInboxItems(views: ThreadView[], previousViews: ThreadView[]): InboxItem[] {
  const threadItems = buildThreadItems(views, previousViews);
  const firstOlderItem = threadItems.find(({ thread }) => thread.isOlder);
  const firstLowPriorityItem = threadItems.find(
    ({ thread }) =>
      thread.priority === 'low' && !thread.isReadOnly && thread.suggestedAction !== 'resolve_send',
  );

  const items: InboxItem[] = [];
  for (const item of threadItems) {
    if (item === firstOlderItem) {
      items.push({ type: 'olderDivider', key: 'olderDivider' });
    }
    if (item === firstLowPriorityItem) {
      items.push({ type: 'lowPriorityAction', key: 'lowPriorityAction' });
    }
    items.push(item);
  }
  items.forEach((item, index) => {
    if (item.type === 'thread') {
      item.startsCard = items[index - 1]?.type !== 'thread';
      item.endsCard = items[index + 1]?.type !== 'thread';
    }
  });
  return items;
}
