import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useContentWidth } from '../../hooks/useContentWidth';
import { radius, spacing } from '../../theme';
import type { ProposalView } from '../../utils/proposalViews';
import CarouselPosition from './CarouselPosition';
import MailProposalCard from './MailProposalCard';
import ProposalCard from './ProposalCard';

const CARD_GAP = spacing.sm;

interface Props {
  views: ProposalView[];
  selectedId?: string;
  onSelect: (proposalId: string) => void;
  onOpenThread: (threadId: string) => void;
}

/** Shows proposals side by side, so that any number of them leaves room for the timeline. */
export default function ProposalCarousel({ views, selectedId, onSelect, onOpenThread }: Props) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedIndex = views.findIndex(({ proposal }) => proposal.id === selectedId);
  const cardWidth = useContentWidth();
  const pageWidth = cardWidth + CARD_GAP;

  useEffect(() => {
    if (selectedIndex !== -1) {
      scrollViewRef.current?.scrollTo({ x: selectedIndex * pageWidth, animated: !isMotionReduced });
    }
  }, [isMotionReduced, pageWidth, selectedIndex]);

  function selectIndex(index: number) {
    onSelect(views[index % views.length].proposal.id);
  }

  function handleScrollEnd({ contentOffset }: NativeScrollEvent) {
    selectIndex(Math.max(0, Math.round(contentOffset.x / pageWidth)));
  }

  function renderCard(view: ProposalView, index: number) {
    const { threadId } = view.proposal;
    const position = views.length > 1 && (
      <CarouselPosition index={index} count={views.length} onPress={() => selectIndex(index + 1)} />
    );
    return threadId ? (
      <MailProposalCard
        view={view}
        threadId={threadId}
        trailing={position}
        onOpenThread={onOpenThread}
      />
    ) : (
      <ProposalCard view={view} trailing={position} />
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      contentContainerStyle={styles.pages}
      decelerationRate="fast"
      scrollEnabled={views.length > 1}
      showsHorizontalScrollIndicator={false}
      snapToInterval={pageWidth}
      style={styles.carousel}
      onMomentumScrollEnd={event => handleScrollEnd(event.nativeEvent)}
    >
      {views.map((view, index) => (
        <ScrollView
          key={view.proposal.id}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.pageContent}
          style={[styles.page, { width: cardWidth }]}
        >
          {renderCard(view, index)}
        </ScrollView>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // At large text sizes a card scrolls within this height.
  carousel: { flexGrow: 0, maxHeight: '60%', marginHorizontal: -spacing.lg },
  pages: { gap: CARD_GAP, paddingHorizontal: spacing.lg },
  page: { flexGrow: 0, flexShrink: 0, borderRadius: radius.card },
  pageContent: { flexGrow: 1 },
});
