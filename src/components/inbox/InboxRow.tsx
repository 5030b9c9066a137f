import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import type { ThreadRow } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectIsQueueBlocked } from '../../store/queue/selectors';
import { getColor, spacing } from '../../theme';
import { getReplyState, type ReplyAction } from '../../utils/replyState';
import type { RowCommand, RowCommandHandler } from '../../utils/rowCommands';
import { Column } from '../ui';
import RowFooter from './RowFooter';
import RowHeading from './RowHeading';
import RowPreview from './RowPreview';
import SwipeActions from './SwipeActions';
import ThreadAvatar from './ThreadAvatar';

const SWIPE_COMMANDS = ['archive', 'snooze'] as const;

interface Props {
  thread: ThreadRow;
  replyAction?: ReplyAction;
  isCollapsing: boolean;
  onCommand: RowCommandHandler;
}

function InboxRow({ thread, replyAction, isCollapsing, onCommand }: Props) {
  const { t } = useTranslation();
  const isBlocked = useAppSelector(state => Boolean(replyAction) && selectIsQueueBlocked(state));
  const reply = getReplyState(thread, replyAction, isBlocked);
  // An unsent reply keeps its row on Home until the user resolves it.
  const canDismiss = !thread.isReadOnly && reply.unsentReason === null;
  const swipeCommands = canDismiss ? SWIPE_COMMANDS : [];

  function handleCommand(command: RowCommand) {
    onCommand(command, thread, reply);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    handleCommand(swipeCommands.find(name => name === nativeEvent.actionName) ?? 'open');
  }

  return (
    <SwipeActions
      threadId={thread.threadId}
      isEnabled={canDismiss && !isCollapsing}
      onArchive={() => handleCommand('archive')}
      onSnooze={() => handleCommand('snooze')}
    >
      <Surface>
        <Pressable
          accessibilityRole="button"
          accessibilityHint={thread.isRead ? undefined : t('inbox.unread')}
          accessibilityActions={swipeCommands.map(name => ({
            name,
            label: t(`inbox.actions.${name}`),
          }))}
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => handleCommand('open')}
        >
          <ThreadAvatar participant={thread.correspondent} accountId={thread.accountId} />
          <Column $fill $gap="sm">
            <RowHeading thread={thread} />
            <RowPreview thread={thread} reply={reply} />
          </Column>
        </Pressable>
        <RowFooter thread={thread} reply={reply} onCommand={handleCommand} />
      </Surface>
    </SwipeActions>
  );
}

export default memo(InboxRow);

const Surface = styled.View`
  background-color: ${getColor('card')};
`;

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: 2,
  },
  pressed: { opacity: 0.6 },
});
