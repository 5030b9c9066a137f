import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import type { ThreadRow } from '../../api/generated';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { getColor, spacing } from '../../theme';
import type { ReplyState } from '../../utils/replyState';
import type { RowCommand } from '../../utils/rowCommands';
import { Column, Row } from '../ui';
import RowFooter from './RowFooter';
import RowHeading from './RowHeading';
import { FOOTER_OVERLAP, TEXT_INSET } from './rowMetrics';
import RowPreview from './RowPreview';
import ThreadAvatar from './ThreadAvatar';

const SWIPE_COMMANDS = ['archive', 'snooze'] as const;

interface Props {
  thread: ThreadRow;
  reply: ReplyState;
  canDismiss: boolean;
  onCommand: (command: RowCommand) => void;
}

export default function RowContent({ thread, reply, canDismiss, onCommand }: Props) {
  const { t } = useTranslation();
  // In a narrow window the preview and the footer also use the space below the avatar.
  const indent = useIsNarrowWindow() ? 0 : TEXT_INSET - spacing.lg;
  const commands = canDismiss ? SWIPE_COMMANDS : [];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    onCommand(commands.find(name => name === nativeEvent.actionName) ?? 'open');
  }

  return (
    <Surface>
      <Touchable
        accessible
        accessibilityRole="button"
        accessibilityHint={thread.isRead ? undefined : t('inbox.unread')}
        accessibilityActions={commands.map(name => ({ name, label: t(`inbox.actions.${name}`) }))}
        activeOpacity={0.6}
        style={styles.summary}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onCommand('open')}
      >
        <Row $gap="md" $align="flex-start">
          <ThreadAvatar participant={thread.correspondent} accountId={thread.accountId} />
          <Column $fill>
            <RowHeading thread={thread} />
          </Column>
        </Row>
        <RowPreview thread={thread} reply={reply} indent={indent} />
      </Touchable>
      <RowFooter thread={thread} reply={reply} indent={indent} onCommand={onCommand} />
    </Surface>
  );
}

const Surface = styled.View`
  background-color: ${getColor('card')};
`;

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: FOOTER_OVERLAP,
  },
});
