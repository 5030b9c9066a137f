import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../services/ServicesContext';
import { IconButton, TabHeader } from '../ui';

interface Props {
  date: string;
  onSelectDate: (date: string) => void;
  onFindTime: () => void;
  onOpenSettings: () => void;
}

export default function DayHeader({ date, onSelectDate, onFindTime, onOpenSettings }: Props) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().components;
  const { formatDayMonth, formatLongDate, formatPattern, formatRelativeDay, getDayOffset } =
    useDateFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasRelativeName = Math.abs(getDayOffset(date)) <= 1;

  function handleConfirm(selectedDate: string) {
    setIsPickerOpen(false);
    onSelectDate(selectedDate);
  }

  return (
    <>
      <TabHeader
        title={hasRelativeName ? formatRelativeDay(date) : formatPattern(date, 'EEEE')}
        subtitle={hasRelativeName ? formatLongDate(date) : formatDayMonth(date)}
        actions={
          <>
            <IconButton
              icon={Calendar}
              label={t('day.chooseDate')}
              onPress={() => setIsPickerOpen(true)}
            />
            <IconButton icon={Plus} label={t('day.findTime.title')} onPress={onFindTime} />
          </>
        }
        onOpenSettings={onOpenSettings}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('day.chooseDate')}
          value={date}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
