import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToast } from '../../hooks/useToast';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useServices } from '../../services/ServicesContext';
import { useCurrentUser } from '../../store/currentUser';
import { ListRow } from '../ui';

function convertHourToClockTime(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export default function BriefTimeRow() {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().components;
  const { formatClockTime } = useDateFormat();
  const { showToast } = useToast();
  const updateSettings = useUpdateSettings();
  const briefTime = convertHourToClockTime(useCurrentUser().briefHour);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(pickedTime: string) {
    const [briefHour, minute] = pickedTime.split(':').map(Number);
    setIsPickerOpen(false);
    updateSettings({ briefHour });
    // Neither platform has a picker for whole hours.
    if (minute !== 0) {
      const time = formatClockTime(convertHourToClockTime(briefHour));
      showToast({ message: t('settings.briefTime.rounded', { time }) });
    }
  }

  return (
    <>
      <ListRow
        icon={Sunrise}
        title={t('settings.briefTime.title')}
        value={formatClockTime(briefTime)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('settings.briefTime.title')}
          value={briefTime}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
