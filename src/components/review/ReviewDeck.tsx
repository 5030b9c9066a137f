import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { useReviewDeck } from '../../hooks/useReviewDeck';
import { spacing, TRANSITION_DURATION_MS } from '../../theme';
import { getContentKey, type PendingCard } from '../../utils/reviewCards';
import { OfflineBanner, Screen, StackHeader, TextButton } from '../ui';
import DecisionButtons from './DecisionButtons';
import DecisionCard from './DecisionCard';
import DeckProgress from './DeckProgress';
import DoubleTapGuard from './DoubleTapGuard';
import ReviewSummary from './ReviewSummary';

// Larger text does not fit between the header's buttons.
const MAX_HEADER_TOAST_FONT_SCALE = 1.2;

interface Props {
  cards: PendingCard[];
  isSettled: boolean;
  isFocused: boolean;
  onClose: () => void;
  onEditReply: (threadId: string) => void;
}

export default function ReviewDeck({ cards, isSettled, isFocused, onClose, onEditReply }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const deck = useReviewDeck(cards, { isSettled, isFocused });
  const { card, position, cardCount } = deck;

  if (!card) {
    return (
      <ReviewSummary
        outcomes={deck.outcomes}
        remainingCount={cards.length}
        onReviewRemaining={deck.startPass}
        onClose={onClose}
      />
    );
  }

  const skipButton = (
    <TextButton
      label={t('review.skip')}
      variant="body"
      color="labelSecondary"
      onPress={() => deck.recordOutcome(card, 'skipped')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      toastPosition={fontScale > MAX_HEADER_TOAST_FONT_SCALE ? 'bottom' : 'header'}
      header={
        <StackHeader
          title={t('review.position', { position, total: cardCount })}
          onClose={onClose}
          actions={skipButton}
        />
      }
      footer={
        <DoubleTapGuard key={getContentKey(card)}>
          <DecisionButtons
            card={card}
            outdatedReason={deck.outdatedReason}
            onRefresh={deck.refreshCard}
            onDecide={deck.recordOutcome}
            onEditReply={onEditReply}
          />
        </DoubleTapGuard>
      }
    >
      <DeckProgress position={position} cardCount={cardCount} />
      <ScrollView key={card.id} contentContainerStyle={styles.content}>
        <OfflineBanner message={t('review.offline')} />
        <Animated.View entering={FadeInRight.duration(TRANSITION_DURATION_MS)}>
          <DecisionCard card={card} />
        </Animated.View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
