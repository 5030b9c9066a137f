import { useTranslation } from 'react-i18next';
import ReviewDeck from '../components/review/ReviewDeck';
import ReviewSkeleton from '../components/review/ReviewSkeleton';
import { ErrorState, Screen, StackHeader } from '../components/ui';
import { useReviewCards } from '../hooks/useReviewCards';

interface Props {
  isFocused: boolean;
  onClose: () => void;
  onEditReply: (threadId: string) => void;
}

export default function ReviewScreen(props: Props) {
  const { t } = useTranslation();
  const { query, cards, isSettled } = useReviewCards();

  if (cards) {
    return <ReviewDeck cards={cards} isSettled={isSettled} {...props} />;
  }
  return (
    <Screen header={<StackHeader title={t('review.title')} onClose={props.onClose} />}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      ) : (
        <ReviewSkeleton />
      )}
    </Screen>
  );
}
