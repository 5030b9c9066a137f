import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSubscriptionQuery, useRequestFollowUpDraftsMutation } from '../api/generated';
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
  const tier = useGetSubscriptionQuery().data?.tier;
  const isNudgeMissing = cards?.some(card => getPrimaryAction(card) === 'writeNudge');

  // The server prepares nudges only on a paid `tier`. Otherwise each card offers to write its own.
  useEffect(() => {
    if (isNudgeMissing) {
      requestFollowUpDrafts();
    }
  }, [isNudgeMissing, requestFollowUpDrafts, tier]);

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
