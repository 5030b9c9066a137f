import styled from 'styled-components/native';
import type { Inbox } from '../../hooks/useInbox';
import { spacing } from '../../theme';
import { Column, ErrorState, ListCard, Row, Separator, Skeleton, SkeletonShape } from '../ui';
import InboxClear from './InboxClear';

const SENDER_WIDTHS = ['40%', '32%', '48%', '44%', '38%', '30%'] as const;

interface Props {
  inbox: Inbox;
  onOpenDay: () => void;
}

/** Fills the list while it has no rows. */
export default function InboxPlaceholder({ inbox, onOpenDay }: Props) {
  const { threads, query, isImporting } = inbox;

  if (!threads && query.error) {
    return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
  }
  if (threads && !isImporting && !inbox.hasMoreThreads) {
    return <InboxClear onOpenDay={onOpenDay} />;
  }
  return (
    <Skeleton>
      <ListCard>
        {SENDER_WIDTHS.map((width, index) => (
          <SkeletonRow key={width} $gap="md" $align="flex-start">
            <AvatarSlot>
              <SkeletonShape width={40} height={40} />
            </AvatarSlot>
            <Column $fill>
              <Separator />
              <Lines $gap="md">
                <SkeletonShape width={width} />
                <SkeletonShape width={index % 2 ? '72%' : '84%'} />
                <Row $justify="space-between">
                  <SkeletonShape width={48} height={22} />
                  <SkeletonShape width={92} height={32} />
                </Row>
              </Lines>
            </Column>
          </SkeletonRow>
        ))}
      </ListCard>
    </Skeleton>
  );
}

const SkeletonRow = styled(Row)`
  padding-left: ${spacing.lg}px;
`;

const AvatarSlot = styled.View`
  padding-top: ${spacing.md}px;
`;

const Lines = styled(Column)`
  padding: ${spacing.lg}px ${spacing.lg}px ${spacing.md}px 0;
`;
