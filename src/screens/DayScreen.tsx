import styled from 'styled-components/native';
import useLatestCallback from 'use-latest-callback';
import AllDayRow from '../components/day/AllDayRow';
import DayHeader from '../components/day/DayHeader';
import DayNotice from '../components/day/DayNotice';
import DaySkeleton from '../components/day/DaySkeleton';
import EventSheet from '../components/day/EventSheet';
import SwipePager from '../components/day/SwipePager';
import Timeline from '../components/day/Timeline';
import type { TimelineItem } from '../components/day/timelineItems';
import TodayButton from '../components/day/TodayButton';
import WeekStrip from '../components/day/WeekStrip';
import ProposalCarousel from '../components/proposals/ProposalCarousel';
import { Column, QueryView, Screen } from '../components/ui';
import { useDateFormat } from '../hooks/useDateFormat';
import { useDay } from '../hooks/useDay';
import { useNow } from '../hooks/useNow';
import { getColor, radius, spacing } from '../theme';
import { shiftDate } from '../utils/calendarDates';

export interface DaySelection {
  /** `yyyy-MM-dd`. Without it the screen shows the current date, also across midnight. */
  date?: string;
  /** The event whose sheet is open. */
  eventId?: string;
  /** The proposal that the cards and the timeline scroll to. */
  proposalId?: string;
}

interface Props {
  selection: DaySelection;
  /** Receives the fields that change. */
  onSelect: (selection: DaySelection) => void;
  onFindTime: (date?: string) => void;
  onOpenDraft: (draftId: string) => void;
  onOpenThread: (threadId: string) => void;
  onOpenAccounts: () => void;
  onOpenSettings: () => void;
}

export default function DayScreen({
  selection,
  onSelect,
  onFindTime,
  onOpenDraft,
  onOpenThread,
  onOpenAccounts,
  onOpenSettings,
}: Props) {
  const now = useNow();
  const today = useDateFormat().getLocalDate(now);
  const date = selection.date ?? today;
  const { query, proposalViews, refreshDay } = useDay(date);
  const events = [...(query.currentData?.events ?? []), ...(query.currentData?.allDayEvents ?? [])];
  const selectedEvent = events.find(event => event.id === selection.eventId);

  const handleSelectDate = useLatestCallback((selectedDate: string) =>
    onSelect({
      date: selectedDate === today ? undefined : selectedDate,
      eventId: undefined,
      proposalId: undefined,
    }),
  );
  const handlePressItem = useLatestCallback(({ id, isProposal }: TimelineItem) =>
    onSelect(isProposal ? { proposalId: id } : { eventId: id }),
  );

  function handleFindTime() {
    onFindTime(date > today ? date : undefined);
  }

  const header = (
    <>
      <DayHeader
        date={date}
        onSelectDate={handleSelectDate}
        onFindTime={handleFindTime}
        onOpenSettings={onOpenSettings}
      />
      <WeekStrip
        selectedDate={date}
        today={today}
        proposalDates={query.data?.proposalDates ?? []}
        onSelectDate={handleSelectDate}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <Content $gap="md" $fill>
        <QueryView query={query} skeleton={<DaySkeleton />}>
          {day => (
            <>
              <DayNotice
                day={day}
                hasProposals={proposalViews.length > 0}
                onFindTime={handleFindTime}
                onOpenAccounts={onOpenAccounts}
              />
              {proposalViews.length > 0 && (
                <ProposalCarousel
                  key={day.date}
                  views={proposalViews}
                  selectedId={selection.proposalId}
                  onSelect={proposalId => onSelect({ proposalId })}
                  onOpenThread={onOpenThread}
                />
              )}
              <TimelineCard onSwipe={step => handleSelectDate(shiftDate(date, step))}>
                <AllDayRow day={day} onOpenEvent={eventId => onSelect({ eventId })} />
                <Timeline
                  day={day}
                  proposalViews={proposalViews}
                  now={now}
                  selectedProposalId={selection.proposalId}
                  onPressItem={handlePressItem}
                  onRefresh={refreshDay}
                />
              </TimelineCard>
            </>
          )}
        </QueryView>
        {date !== today && (
          <TodayButton isAhead={date > today} onPress={() => handleSelectDate(today)} />
        )}
      </Content>
      {selectedEvent && (
        <EventSheet
          key={selectedEvent.id}
          event={selectedEvent}
          onClose={() => onSelect({ eventId: undefined })}
          onMove={(newDate, proposalId) =>
            onSelect({ date: newDate, proposalId, eventId: undefined })
          }
          onOpenDraft={onOpenDraft}
        />
      )}
    </Screen>
  );
}

const Content = styled(Column)`
  padding: 0 ${spacing.lg}px;
`;

const TimelineCard = styled(SwipePager)`
  flex: 1;
  overflow: hidden;
  padding-top: ${spacing.sm}px;
  border-top-left-radius: ${radius.card}px;
  border-top-right-radius: ${radius.card}px;
  background-color: ${getColor('card')};
`;
