import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FocusConfig } from '../../api/generated';
import { Button, DateTimeField, Sheet } from '../ui';

type FocusHours = Pick<FocusConfig, 'focusStart' | 'focusEnd'>;

interface Props {
  hours: FocusHours;
  onSave: (hours: FocusHours) => void;
  onClose: () => void;
}

export default function FocusHoursSheet({ hours, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [focusStart, setFocusStart] = useState(hours.focusStart);
  const [focusEnd, setFocusEnd] = useState(hours.focusEnd);
  const isValid = focusStart < focusEnd;

  function handleSave() {
    onClose();
    onSave({ focusStart, focusEnd });
  }

  return (
    <Sheet
      title={t('agents.focusProtector.hours')}
      hasUnsavedChanges={focusStart !== hours.focusStart || focusEnd !== hours.focusEnd}
      onClose={onClose}
      footer={
        <Button label={t('common.save')} size="large" isDisabled={!isValid} onPress={handleSave} />
      }
    >
      <DateTimeField
        mode="time"
        label={t('agents.focusProtector.start')}
        value={focusStart}
        onChange={setFocusStart}
      />
      <DateTimeField
        mode="time"
        label={t('agents.focusProtector.end')}
        value={focusEnd}
        error={isValid ? undefined : t('agents.focusProtector.invalidHours')}
        onChange={setFocusEnd}
      />
    </Sheet>
  );
}
