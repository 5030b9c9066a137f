import { daysInWeek } from 'date-fns/constants';
import { memo } from 'react';
import styled from 'styled-components/native';
import { useCurrentUser } from '../../store/currentUser';
import { spacing } from '../../theme';
import { listWeekDates, shiftDate } from '../../utils/calendarDates';
import { Row } from '../ui';
import SwipePager from './SwipePager';
import WeekStripDay from './WeekStripDay';

interface Props {
  selectedDate: string;
  today: string;
  proposalDates: string[];
  onSelectDate: (date: string) => void;
}

function WeekStrip({ selectedDate, today, proposalDates, onSelectDate }: Props) {
  const { workingDays } = useCurrentUser();

  return (
    <SwipePager onSwipe={step => onSelectDate(shiftDate(selectedDate, step * daysInWeek))}>
      <Days role="radiogroup">
        {listWeekDates(selectedDate).map((date, index) => (
          <WeekStripDay
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            isWorkingDay={workingDays.includes(index + 1)}
            hasProposals={proposalDates.includes(date)}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </Days>
    </SwipePager>
  );
}

export default memo(WeekStrip);

const Days = styled(Row)`
  padding: 0 ${spacing.md}px ${spacing.xs}px;
`;
