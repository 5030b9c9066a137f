import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import type { ThreadRow } from '../../api/generated';
import { spacing } from '../../theme';
import type { ReplyState } from '../../utils/replyState';
import { listButtonCommands, type RowCommand } from '../../utils/rowCommands';
import { Button, Chip, Row } from '../ui';
import { FOOTER_OVERLAP } from './rowMetrics';
import RowStatus from './RowStatus';

const MIN_STATUS_WIDTH = 120;

const BUTTON_VARIANTS = {
  approve: 'primary',
  reschedule: 'tinted',
  book: 'tinted',
  retry: 'tinted',
  review: 'tinted',
  archive: 'neutral',
  discard: 'neutral',
  sendAnyway: 'neutral',
} as const;

interface Props {
  thread: ThreadRow;
  reply: ReplyState;
  indent: number;
  onCommand: (command: RowCommand) => void;
}

function RowButtons({ thread, reply, onCommand }: Omit<Props, 'indent'>) {
  const { t } = useTranslation();

  if (reply.status === 'queued') {
    return <Chip icon={Clock} label={t('queue.queued')} tone="warning" />;
  }
  if (thread.isReadOnly) {
    return <Chip icon={Lock} label={t('inbox.readOnly')} />;
  }
  return listButtonCommands(thread, reply).map(command => (
    <Button
      key={command}
      size="small"
      variant={BUTTON_VARIANTS[command]}
      label={t(`inbox.actions.${command}`)}
      onPress={() => onCommand(command)}
    />
  ));
}

export default function RowFooter({ thread, reply, indent, onCommand }: Props) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = reply.unsentReason ? '100%' : MIN_STATUS_WIDTH * fontScale;

  return (
    <Container
      $gap="sm"
      $justify="flex-end"
      $wrap
      style={[styles.container, { marginLeft: indent }]}
    >
      <View style={[styles.status, { flexBasis }]}>
        <RowStatus thread={thread} reply={reply} />
      </View>
      <RowButtons thread={thread} reply={reply} onCommand={onCommand} />
    </Container>
  );
}

const Container = styled(Row)`
  margin-top: -${FOOTER_OVERLAP}px;
  padding: ${spacing.sm}px ${spacing.lg}px ${spacing.md}px;
`;

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  status: { flexGrow: 1, maxWidth: '100%', pointerEvents: 'none' },
});
