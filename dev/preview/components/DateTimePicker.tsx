import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../src/components/ui';
import type { DateTimePickerProps } from '../../../src/services/nativeComponents';

export default function DateTimePicker({
  mode,
  title,
  value,
  minimumDate = '',
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  const isValid = selectedValue !== '' && selectedValue >= minimumDate;

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.done')}
          size="large"
          isDisabled={!isValid}
          onPress={() => onConfirm(selectedValue)}
        />
      }
    >
      <input
        className="date-time-input"
        aria-label={title}
        type={mode}
        min={minimumDate}
        value={selectedValue}
        onChange={event => setSelectedValue(event.target.value)}
      />
    </Sheet>
  );
}
