import { memo, useCallback, useMemo } from 'react';
import type { ThreadRow } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectIsQueueBlocked } from '../../store/queue/selectors';
import { getReplyState, type ReplyAction } from '../../utils/replyState';
import type { RowCommand, RowCommandHandler } from '../../utils/rowCommands';
import RowContent from './RowContent';
import SwipeActions from './SwipeActions';

interface Props {
  thread: ThreadRow;
  replyAction?: ReplyAction;
  isCollapsing: boolean;
  onCommand: RowCommandHandler;
}

function InboxRow({ thread, replyAction, isCollapsing, onCommand }: Props) {
  const isBlocked = useAppSelector(state => Boolean(replyAction) && selectIsQueueBlocked(state));
  const reply = useMemo(
    () => getReplyState(thread, replyAction, isBlocked),
    [isBlocked, replyAction, thread],
  );
  // An unsent reply keeps its row on Home until the user resolves it.
  const canDismiss = !thread.isReadOnly && reply.unsentReason === null;

  const handleCommand = useCallback(
    (command: RowCommand) => onCommand(command, thread, reply),
    [onCommand, reply, thread],
  );

  return (
    <SwipeActions
      threadId={thread.threadId}
      isEnabled={canDismiss}
      isCollapsing={isCollapsing}
      onSwipe={handleCommand}
    >
      <RowContent thread={thread} reply={reply} canDismiss={canDismiss} onCommand={handleCommand} />
    </SwipeActions>
  );
}

export default memo(InboxRow);
