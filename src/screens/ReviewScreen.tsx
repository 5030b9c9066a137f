import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestFollowUpDraftsMutation } from '../api/generated';
import ReviewDeck from '../components/review/ReviewDeck';
import ReviewSkeleton from '../components/review/ReviewSkeleton';
import { ErrorState, Screen, StackHeader } from '../components/ui';
import { useReviewCards } from '../hooks/useReviewCards';
import { getPrimaryAction } from '../utils/reviewCards';

interface Props {
  isFocused: boolean;
  onClose: () => void;
  onEditReply: (threadId: string) => void;
}

export default function ReviewScreen(props: Props) {
  const { t } = useTranslation();
  const { query, cards, isSettled } = useReviewCards();
  const [requestFollowUpDrafts] = useRequestFollowUpDraftsMutation();
  const isNudgeMissing = cards?.some(card => getPrimaryAction(card) === 'writeNudge');

  // If this request fails, the card still offers to write its nudge.
  useEffect(() => {
    if (isNudgeMissing) {
      requestFollowUpDrafts();
    }
  }, [isNudgeMissing, requestFollowUpDrafts]);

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
