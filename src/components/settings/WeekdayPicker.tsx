import { format } from 'date-fns/format';
import { setISODay } from 'date-fns/setISODay';
import { ListCard, ListRow, RadioMark } from '../ui';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface Props {
  /** ISO weekdays: 1 is Monday. */
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export default function WeekdayPicker({ value, onChange }: Props) {
  function toggleWeekday(weekday: number) {
    onChange(
      value.includes(weekday) ? value.filter(day => day !== weekday) : [...value, weekday].sort(),
    );
  }

  return (
    <ListCard>
      {ISO_WEEKDAYS.map(weekday => (
        <ListRow
          key={weekday}
          role="checkbox"
          aria-checked={value.includes(weekday)}
          title={format(setISODay(new Date(), weekday), 'EEEE')}
          indicator={<RadioMark isSelected={value.includes(weekday)} />}
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </ListCard>
  );
}
