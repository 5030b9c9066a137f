import type { ListRenderItemInfo } from '@shopify/flash-list';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useArchiveLowPriority } from '../../hooks/useArchiveLowPriority';
import type { Inbox } from '../../hooks/useInbox';
import type { InboxListState } from '../../hooks/useInboxList';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import type { InboxItem } from '../../utils/inboxItems';
import type { RowCommandHandler } from '../../utils/rowCommands';
import { Banner, Column, Divider, Skeleton, SkeletonRows, VirtualList } from '../ui';
import InboxLink from './InboxLink';
import ThreadCell from './ThreadCell';

interface Props {
  inbox: Inbox;
  list: InboxListState;
  header: ReactElement;
  placeholder: ReactElement;
  onCommand: RowCommandHandler;
}

const getItemKey = (item: InboxItem) => item.key;
const getItemType = (item: InboxItem) => item.type;

export default function InboxList({ inbox, list, header, placeholder, onCommand }: Props) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(inbox.refreshInbox);
  const archiveLowPriority = useArchiveLowPriority();
  const { accountId, query, summaryQuery } = inbox;
  const receivedUntil = summaryQuery.currentData?.latestLowPriorityAt;

  function renderItem({ item, index }: ListRenderItemInfo<InboxItem>) {
    if (item.type === 'thread') {
      return (
        <ThreadCell
          thread={item.thread}
          replyAction={item.replyAction}
          isCollapsing={item.isCollapsing}
          startsCard={item.startsCard}
          endsCard={item.endsCard}
          onCommand={onCommand}
        />
      );
    }
    const followsCard = list.items[index - 1]?.type === 'thread';
    return item.type === 'olderDivider' ? (
      <SectionBreak $followsCard={followsCard}>
        <Divider label={t('inbox.older')} />
      </SectionBreak>
    ) : (
      <SectionBreak $align="flex-end" $followsCard={followsCard}>
        {receivedUntil ? (
          <InboxLink
            icon={Archive}
            color="primary"
            label={t('inbox.archiveLowPriority')}
            onPress={() => archiveLowPriority({ accountId, receivedUntil })}
          />
        ) : null}
      </SectionBreak>
    );
  }

  const footer = (
    <SectionBreak $followsCard>
      {query.isError && !query.isFetching ? (
        <Banner
          message={t('inbox.loadMoreFailed')}
          action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
        />
      ) : (
        <Skeleton>
          <SkeletonRows rowCount={1} />
        </Skeleton>
      )}
    </SectionBreak>
  );

  return (
    <VirtualList
      ref={list.listRef}
      data={list.items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={query.hasNextPage ? footer : null}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={3}
    />
  );
}

const SectionBreak = styled(Column)<{ $followsCard: boolean }>`
  padding: ${({ $followsCard }) => ($followsCard ? spacing.md : 0)}px 0 ${spacing.md}px;
`;

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
