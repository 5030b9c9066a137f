import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../store/currentUser';
import { listSnoozePresets } from '../../utils/snoozeTimes';
import { ListCard, ListRow, Sheet } from '../ui';
import SnoozeTimeForm from './SnoozeTimeForm';

const PRESET_STYLES = {
  laterToday: { icon: Clock, tone: 'primary' },
  tomorrow: { icon: Sunrise, tone: 'warning' },
  nextWeek: { icon: CalendarDays, tone: 'info' },
} as const;

interface Props {
  /** Called after `onClose`, with an ISO 8601 instant. */
  onSnooze: (until: string) => void;
  onClose: () => void;
}

export default function SnoozeSheet({ onSnooze, onClose }: Props) {
  const { t } = useTranslation();
  const { getZonedDate, formatTime, formatDateTime } = useDateFormat();
  const presets = listSnoozePresets(getZonedDate(useNow()), useCurrentUser().workStart);
  const [isChoosingTime, setIsChoosingTime] = useState(false);

  function handleSnooze(until: Date) {
    onClose();
    onSnooze(until.toISOString());
  }

  return (
    <Sheet title={t('inbox.snooze.title')} isPadded={isChoosingTime} onClose={onClose}>
      {isChoosingTime ? (
        <SnoozeTimeForm initialTime={presets[0].until} onSubmit={handleSnooze} />
      ) : (
        <ListCard>
          {presets.map(({ key, until }) => (
            <ListRow
              key={key}
              {...PRESET_STYLES[key]}
              title={t(`inbox.snooze.${key}`)}
              value={key === 'nextWeek' ? formatDateTime(until) : formatTime(until)}
              indicator={null}
              onPress={() => handleSnooze(until)}
            />
          ))}
          <ListRow
            icon={CalendarClock}
            tone="secondary"
            title={t('inbox.snooze.chooseTime')}
            onPress={() => setIsChoosingTime(true)}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
