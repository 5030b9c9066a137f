import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import styled from 'styled-components/native';
import type { ThreadRow } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme';
import { getTextAlignment } from '../../utils/textDirection';
import { getSubjectLabel } from '../../utils/threadText';
import PriorityChip from '../inbox/PriorityChip';
import { Chip, Column, Row, Text } from '../ui';

const MAX_HEADING_LENGTH = 70;

interface Props {
  thread: ThreadRow;
}

export default function ThreadTitle({ thread }: Props) {
  const { formatDateTime } = useDateFormat();
  const { subject, reason, snoozedUntil } = thread;
  const isCompact = useIsShortWindow() || subject.length > MAX_HEADING_LENGTH;

  return (
    <Container $gap="sm">
      <Text
        selectable
        role="heading"
        variant={isCompact ? 'cardTitle' : 'heading'}
        weight="bold"
        align={getTextAlignment(subject)}
      >
        {getSubjectLabel(thread)}
      </Text>
      <Row $gap="sm" $wrap>
        <PriorityChip thread={thread} />
        {snoozedUntil !== null && (
          <Chip icon={AlarmClock} tone="warning" label={formatDateTime(snoozedUntil)} />
        )}
        <Reason variant="detail" color="labelSecondary">
          {reason}
        </Reason>
      </Row>
    </Container>
  );
}

const Container = styled(Column)`
  padding: 0 ${spacing.xs}px;
`;

const Reason = styled(Text)`
  flex: 1 0 50%;
`;
