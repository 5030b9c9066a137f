import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { SearchResult } from '../../api/generated';
import { useSearchResults } from '../../hooks/useSearchResults';
import { spacing } from '../../theme';
import {
  Banner,
  Column,
  EmptyState,
  ErrorState,
  OfflineBanner,
  Section,
  Skeleton,
  SkeletonRows,
  VirtualListCard,
} from '../ui';
import PeopleSection from './PeopleSection';
import SearchRange from './SearchRange';
import SearchResultRow from './SearchResultRow';

interface Props {
  text: string;
  onOpenThread: (threadId: string) => void;
  onOpenPerson: (address: string) => void;
}

export default function SearchResults({ text, onOpenThread, onOpenPerson }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const { query, firstPage, results, loadNextPage } = useSearchResults(text);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [text]);

  function renderEmptyList() {
    if (firstPage) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('search.noResults.title')}
          message={t('search.noResults.message')}
        />
      );
    }
    if (query.error) {
      return (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      );
    }
    return (
      <Skeleton>
        <SkeletonRows />
      </Skeleton>
    );
  }

  const header = firstPage && (
    <Header $gap="md">
      <OfflineBanner message={t('search.offline.cachedResults')} />
      <PeopleSection
        title={t('search.people')}
        people={firstPage.people}
        onOpenPerson={onOpenPerson}
      />
      {results.length > 0 && <Section title={t('search.messages')} />}
    </Header>
  );

  const footer = (
    <Footer $gap="md">
      {query.isFetchingNextPage && (
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.labelTertiary} />
      )}
      {query.isFetchNextPageError && (
        <Banner
          message={t('search.nextPageFailed')}
          action={{ label: t('common.retry'), onPress: loadNextPage }}
        />
      )}
      <SearchRange since={firstPage?.searchableSince} />
    </Footer>
  );

  return (
    <VirtualListCard
      ref={listRef}
      items={results}
      getKey={result => result.id}
      renderRow={result => (
        <SearchResultRow result={result} onPress={() => onOpenThread(result.threadId)} />
      )}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={footer}
    />
  );
}

const Header = styled(Column)`
  padding-bottom: ${spacing.sm}px;
`;

const Footer = styled(Column)`
  padding-top: ${spacing.lg}px;
`;
