import isEqual from 'fast-deep-equal';
import { memo, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { DayResponse } from '../../api/generated';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useCurrentUser } from '../../store/currentUser';
import type { ProposalView } from '../../utils/proposalViews';
import { containsInstant, getInitialMinute, layOutItems } from '../../utils/timelineLayout';
import HourLabels from './HourLabels';
import TimelineBlockLabel from './TimelineBlockLabel';
import TimelineCanvas from './TimelineCanvas';
import { createTimelineGeometry, TIMELINE_PADDING } from './timelineGeometry';
import { buildEventItems, buildProposalItems, type TimelineItem } from './timelineItems';

const FLOATING_BUTTON_CLEARANCE = 64;

interface Props {
  day: DayResponse;
  proposalViews: ProposalView[];
  now: Date;
  selectedProposalId?: string;
  onPressItem: (item: TimelineItem) => void;
  onRefresh: () => PromiseLike<unknown>;
}

function Timeline({ day, proposalViews, now, selectedProposalId, onPressItem, onRefresh }: Props) {
  const { workStart } = useCurrentUser();
  const dateFormat = useDateFormat();
  const isMotionReduced = useReducedMotion();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const width = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const geometry = useMemo(() => createTimelineGeometry(width, fontScale), [fontScale, width]);
  const eventItems = useMemo(() => buildEventItems(day, dateFormat), [dateFormat, day]);
  const items = [...eventItems, ...buildProposalItems(day, proposalViews, dateFormat)];
  const selectedProposal = proposalViews.find(
    view => view.proposal.id === selectedProposalId,
  )?.proposal;
  const targetStart = [selectedProposal?.newStart, selectedProposal?.previousStart].find(
    start => start && containsInstant(day, start),
  );
  const blocks = layOutItems(day, items).map(layout => ({
    item: layout.item,
    frame: geometry.getFrame(layout),
  }));

  function scrollToRelevantHour(animated: boolean) {
    const defaultStart = dateFormat.getZonedDate(`${day.date}T${workStart}`);
    const minute = getInitialMinute(day, { items, now, defaultStart, targetStart });
    scrollViewRef.current?.scrollTo({ y: geometry.getY(minute) - TIMELINE_PADDING, animated });
  }

  const handleDateChange = useEffectEvent(() => scrollToRelevantHour(false));
  const handleTargetChange = useEffectEvent(() => scrollToRelevantHour(!isMotionReduced));
  useEffect(() => handleDateChange(), [day.date]);
  useEffect(() => {
    if (targetStart) {
      handleTargetChange();
    }
  }, [targetStart]);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      // Android ignores `scrollTo` until the content has been laid out.
      onContentSizeChange={() => scrollToRelevantHour(false)}
    >
      <TimelineCanvas day={day} blocks={blocks} geometry={geometry} now={now} />
      <HourLabels day={day} geometry={geometry} />
      {blocks.map(block => (
        <TimelineBlockLabel
          key={block.item.id}
          block={block}
          scale={geometry.scale}
          onPress={onPressItem}
        />
      ))}
    </ScrollView>
  );
}

export default memo(Timeline, isEqual);

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
