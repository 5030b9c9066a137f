import styled from 'styled-components/native';
import type { ThreadRow } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getDisplayName } from '../../utils/participant';
import { getTextAlignment } from '../../utils/textDirection';
import { getCorrespondentLabel } from '../../utils/threadText';
import { Avatar, Card, Row, Skeleton, SkeletonShape, Text } from '../ui';
import ThreadTitle from './ThreadTitle';

interface Props {
  row: ThreadRow;
}

/** Shows the fields of a thread's list row while its messages load. */
export default function ThreadPreview({ row }: Props) {
  const { formatListTime } = useDateFormat();

  return (
    <>
      <ThreadTitle thread={row} />
      <Card $gap="md">
        <Row $gap="md">
          <Avatar name={getDisplayName(row.correspondent)} size={28} />
          <Correspondent weight="semibold" numberOfLines={1}>
            {getCorrespondentLabel(row)}
          </Correspondent>
          <Text variant="detail" color="labelTertiary" isTabular>
            {formatListTime(row.receivedAt)}
          </Text>
        </Row>
        <Text align={getTextAlignment(row.snippet)}>{row.snippet}</Text>
        <Skeleton>
          <SkeletonShape width="92%" />
          <SkeletonShape width="55%" />
        </Skeleton>
      </Card>
    </>
  );
}

const Correspondent = styled(Text)`
  flex: 1;
`;
