import type { PageThreadRow, ThreadRow } from '../api/generated';
import type { QueuedAction } from '../store/queue/types';

const MAX_REMOVED_ROWS = 50;

/** A row that a refetch removed, and its index before that. */
export interface RemovedRow {
  row: ThreadRow;
  index: number;
}

export function listPageRows(pages: PageThreadRow[]): ThreadRow[] {
  // A thread that is ranked between two page requests can appear in both pages.
  const rows = new Map(pages.flatMap(page => page.items).map(row => [row.threadId, row]));
  return [...rows.values()];
}

/** The latest removals come first. */
export function listRemovedRows(
  rows: ThreadRow[],
  previousRows: ThreadRow[],
  earlierRemovals: RemovedRow[],
): RemovedRow[] {
  const threadIds = new Set(rows.map(row => row.threadId));
  return [...previousRows.map((row, index) => ({ row, index })), ...earlierRemovals]
    .filter(({ row }) => !threadIds.has(row.threadId))
    .slice(0, MAX_REMOVED_ROWS);
}

function isRestoredBy(row: ThreadRow, { type, payload }: QueuedAction): boolean {
  switch (type) {
    case 'unarchiveMessages':
      return row.messageIds.some(id => payload.messageIds.includes(id));
    case 'moveToInbox':
    case 'unsnoozeThread':
    case 'undoSend':
      return payload.threadId === row.threadId;
    case 'undoAccept':
      return payload.proposalId === row.proposal?.id;
    default:
      return false;
  }
}

export function restoreUndoneRows(
  rows: ThreadRow[],
  removedRows: RemovedRow[],
  actions: QueuedAction[],
): ThreadRow[] {
  const restoredRows = [...rows];
  for (const { row, index } of removedRows) {
    if (actions.some(action => isRestoredBy(row, action))) {
      restoredRows.splice(index, 0, row);
    }
  }
  return restoredRows;
}
