import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import { Button, DateTimeField } from '../ui';

interface Props {
  initialTime: Date;
  onSubmit: (until: Date) => void;
}

export default function SnoozeTimeForm({ initialTime, onSubmit }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { getLocalDate, getZonedDate, formatPattern } = useDateFormat();
  const [date, setDate] = useState(getLocalDate(initialTime));
  const [time, setTime] = useState(formatPattern(initialTime, 'HH:mm'));
  const until = getZonedDate(`${date}T${time}`);
  const isInPast = until <= now;

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('inbox.snooze.date')}
        value={date}
        minimumDate={getLocalDate(now)}
        onChange={setDate}
      />
      <DateTimeField
        mode="time"
        label={t('inbox.snooze.time')}
        value={time}
        error={isInPast ? t('inbox.snooze.timeInPast') : undefined}
        onChange={setTime}
      />
      <Button
        size="large"
        label={t('inbox.actions.snooze')}
        isDisabled={isInPast}
        onPress={() => onSubmit(until)}
      />
    </>
  );
}
