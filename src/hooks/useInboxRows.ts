import { useMemo, useState } from 'react';
import type { PageThreadRow, ThreadRow } from '../api/generated';
import type { QueuedAction } from '../store/queue/types';
import {
  listPageRows,
  listRemovedRows,
  restoreUndoneRows,
  type RemovedRow,
} from '../utils/inboxRows';

/** The rows of `pages`, and those that an Undo among `actions` brings back before a refetch. */
export function useInboxRows(
  pages: PageThreadRow[] | undefined,
  actions: QueuedAction[],
): ThreadRow[] | undefined {
  const rows = useMemo(() => pages && listPageRows(pages), [pages]);
  const [previousRows, setPreviousRows] = useState(rows);
  const [removedRows, setRemovedRows] = useState<RemovedRow[]>([]);

  if (rows && rows !== previousRows) {
    setPreviousRows(rows);
    setRemovedRows(listRemovedRows(rows, previousRows ?? [], removedRows));
  }

  return useMemo(
    () => rows && restoreUndoneRows(rows, removedRows, actions),
    [actions, removedRows, rows],
  );
}
