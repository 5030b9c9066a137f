import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import type { ThreadRow } from '../../api/generated';
import { getColor, spacing } from '../../theme';
import type { ReplyState } from '../../utils/replyState';
import type { RowCommand } from '../../utils/rowCommands';
import { Column } from '../ui';
import RowFooter from './RowFooter';
import RowHeading from './RowHeading';
import { FOOTER_OVERLAP } from './rowMetrics';
import RowPreview from './RowPreview';
import ThreadAvatar from './ThreadAvatar';

const SWIPE_COMMANDS = ['archive', 'snooze'] as const;

interface Props {
  thread: ThreadRow;
  reply: ReplyState;
  canDismiss: boolean;
  onCommand: (command: RowCommand) => void;
}

function RowContent({ thread, reply, canDismiss, onCommand }: Props) {
  const { t } = useTranslation();
  const commands = canDismiss ? SWIPE_COMMANDS : [];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    onCommand(commands.find(name => name === nativeEvent.actionName) ?? 'open');
  }

  return (
    <Surface>
      <Pressable
        accessibilityRole="button"
        accessibilityHint={thread.isRead ? undefined : t('inbox.unread')}
        accessibilityActions={commands.map(name => ({ name, label: t(`inbox.actions.${name}`) }))}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onCommand('open')}
      >
        <ThreadAvatar participant={thread.correspondent} accountId={thread.accountId} />
        <Column $fill $gap="sm">
          <RowHeading thread={thread} />
          <RowPreview thread={thread} reply={reply} />
        </Column>
      </Pressable>
      <RowFooter thread={thread} reply={reply} onCommand={onCommand} />
    </Surface>
  );
}

export default memo(RowContent);

const Surface = styled.View`
  background-color: ${getColor('card')};
`;

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: FOOTER_OVERLAP,
  },
  pressed: { opacity: 0.6 },
});
