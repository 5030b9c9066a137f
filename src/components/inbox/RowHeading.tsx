import Paperclip from 'lucide-react-native/icons/paperclip';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { ThreadRow } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getCorrespondentLabel, getSubjectLabel } from '../../utils/threadText';
import { Column, Icon, Row, Text } from '../ui';

interface Props {
  thread: ThreadRow;
}

export default function RowHeading({ thread }: Props) {
  const { formatListTime } = useDateFormat();
  const subjectLineCount = Math.round(useWindowDimensions().fontScale);
  const weight = thread.isRead ? 'regular' : 'semibold';

  return (
    <Column>
      <Row $gap="sm">
        <Row $fill $gap="xs">
          <Sender weight={weight} numberOfLines={1}>
            {getCorrespondentLabel(thread)}
          </Sender>
          {thread.messageCount > 1 && (
            <Text variant="detail" color="labelTertiary">
              {thread.messageCount}
            </Text>
          )}
        </Row>
        {thread.hasAttachments && <Icon icon={Paperclip} size={13} color="labelTertiary" />}
        <Text variant="detail" color="labelTertiary" isTabular>
          {formatListTime(thread.receivedAt)}
        </Text>
      </Row>
      <Text weight={weight} align="left" numberOfLines={subjectLineCount}>
        {getSubjectLabel(thread)}
      </Text>
    </Column>
  );
}

const Sender = styled(Text)`
  flex-shrink: 1;
`;
