import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import {
  api,
  type ArchiveLowPriorityRequest,
  type ArchiveLowPriorityResponse,
} from '../api/generated';
import { i18n } from '../i18n';
import { useAppDispatch } from '../store/hooks';
import { selectHasNetwork } from '../store/connectivitySlice';
import { enqueueAction, enqueueActionWithUndo, UNDO_DURATION_MS } from '../store/queue/thunks';
import type { AppThunk } from '../store/store';
import { showToast } from '../store/toastSlice';

function announceResult({ threadCount, messageIds }: ArchiveLowPriorityResponse): AppThunk {
  return dispatch => {
    if (threadCount === 0) {
      return;
    }
    const handleUndo = () =>
      dispatch(enqueueAction({ type: 'unarchiveMessages', payload: { messageIds } }));
    dispatch(
      showToast({
        message: i18n.t('inbox.lowPriorityArchived', { count: threadCount }),
        icon: 'archive',
        durationMs: UNDO_DURATION_MS,
        action: { label: i18n.t('common.undo'), onPress: handleUndo },
      }),
    );
  };
}

function archiveLowPriority(payload: ArchiveLowPriorityRequest): AppThunk {
  return (dispatch, getState) => {
    const action = { type: 'archiveLowPriority', payload } as const;
    const toast = { message: i18n.t('inbox.lowPriorityQueued'), icon: 'archive' } as const;
    // Once the request is sent, Undo needs the message IDs in its response.
    dispatch(
      selectHasNetwork(getState()) ? enqueueAction(action) : enqueueActionWithUndo(action, toast),
    );
  };
}

export function useArchiveLowPriority(): (request: ArchiveLowPriorityRequest) => void {
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      dispatch(
        addListener({
          predicate: api.endpoints.archiveLowPriority.matchFulfilled,
          effect: ({ payload }) => dispatch(announceResult(payload)),
        }),
      ),
    [dispatch],
  );

  return request => dispatch(archiveLowPriority(request));
}
