import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError, isUnansweredError } from '../../api/errors';
import Banner from './Banner';
import ErrorState from './ErrorState';
import OfflineBanner from './OfflineBanner';
import { Skeleton, SkeletonRows } from './Skeleton';

interface Props<Data> {
  /** The result of an RTK Query hook. */
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  /** Placeholder shapes in the layout of the content. */
  skeleton?: ReactNode;
  /** False where the screen renders its own offline banner. */
  showsOfflineBanner?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows cached data whenever there is any, and otherwise the loading or error state. */
export default function QueryView<Data>({
  query: { currentData, error, isFetching, refetch },
  skeleton = <SkeletonRows />,
  showsOfflineBanner = true,
  children,
}: Props<Data>) {
  const { t } = useTranslation();
  const isDeleted = isApiError(error) && error.status === 404;
  const hasRefreshFailed = Boolean(error) && !isUnansweredError(error);

  if (error && (currentData === undefined || isDeleted)) {
    return <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />;
  }
  if (currentData === undefined) {
    return <Skeleton>{skeleton}</Skeleton>;
  }
  return (
    <>
      {showsOfflineBanner && <OfflineBanner />}
      {hasRefreshFailed && (
        <Banner
          message={t('common.refreshFailed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {children(currentData)}
    </>
  );
}
