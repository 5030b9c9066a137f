import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { useContentWidth } from '../../hooks/useContentWidth';
import { spacing } from '../../theme';
import type { ProposalView } from '../../utils/proposalViews';
import CarouselPage from './CarouselPage';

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

  const selectIndex = useLatestCallback((index: number) =>
    onSelect(views[index % views.length].proposal.id),
  );
  const handleOpenThread = useLatestCallback(onOpenThread);

  function handleScrollEnd({ contentOffset }: NativeScrollEvent) {
    selectIndex(Math.max(0, Math.round(contentOffset.x / pageWidth)));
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
        <CarouselPage
          key={view.proposal.id}
          view={view}
          index={index}
          count={views.length}
          width={cardWidth}
          onSelectIndex={selectIndex}
          onOpenThread={handleOpenThread}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // At large text sizes a card scrolls within this height.
  carousel: { flexGrow: 0, maxHeight: '60%', marginHorizontal: -spacing.lg },
  pages: { gap: CARD_GAP, paddingHorizontal: spacing.lg },
});
