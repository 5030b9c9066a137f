import isEqual from 'fast-deep-equal';
import { memo, useMemo, type RefObject } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import useLatestCallback from 'use-latest-callback';
import type { ThreadRow } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectIsQueueBlocked } from '../../store/queue/selectors';
import { getReplyState, type ReplyAction } from '../../utils/replyState';
import type { RowCommand, RowCommandHandler } from '../../utils/rowCommands';
import RowContent from './RowContent';
import SwipeActions from './SwipeActions';
import ThreadPrefetcher from './ThreadPrefetcher';

interface Props {
  thread: ThreadRow;
  replyAction?: ReplyAction;
  swipeableRef: RefObject<SwipeableMethods | null>;
  onCommand: RowCommandHandler;
}

function InboxRow({ thread, replyAction, swipeableRef, onCommand }: Props) {
  const isBlocked = useAppSelector(state => Boolean(replyAction) && selectIsQueueBlocked(state));
  const reply = useMemo(
    () => getReplyState(thread, replyAction, isBlocked),
    [isBlocked, replyAction, thread],
  );
  // An unsent reply keeps its row on Home until the user resolves it.
  const canDismiss = !thread.isReadOnly && reply.unsentReason === null;

  // A new callback would reconfigure the row's native gestures.
  const handleCommand = useLatestCallback((command: RowCommand) =>
    onCommand(command, thread, reply),
  );

  return (
    <SwipeActions isEnabled={canDismiss} swipeableRef={swipeableRef} onSwipe={handleCommand}>
      <RowContent thread={thread} reply={reply} canDismiss={canDismiss} onCommand={handleCommand} />
      <ThreadPrefetcher row={thread} />
    </SwipeActions>
  );
}

// A refetch gives a new identity to every thread whose index has changed.
export default memo(InboxRow, isEqual);
