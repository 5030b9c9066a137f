import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Button, Column, Sheet } from '../../../components/ui';
import type { DateTimePickerProps } from '../../nativeComponents';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** The iOS picker is an inline view, so a sheet supplies its title and buttons. */
export default function DateTimeSheet({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  // The picker shows `minimumDate` in place of an earlier value without reporting a change.
  const [selectedValue, setSelectedValue] = useState(
    minimumDate && value < minimumDate ? minimumDate : value,
  );

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button label={t('common.done')} size="large" onPress={() => onConfirm(selectedValue)} />
      }
    >
      <Column $align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={parsePickerValue(mode, selectedValue)}
          minimumDate={minimumDate ? parsePickerValue('date', minimumDate) : undefined}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setSelectedValue(formatPickerValue(mode, date))}
        />
      </Column>
    </Sheet>
  );
}
