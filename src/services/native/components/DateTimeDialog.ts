import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../nativeComponents';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** Android's picker is a system dialog. */
export default function DateTimeDialog({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      minimumDate: minimumDate ? parsePickerValue('date', minimumDate) : undefined,
      onValueChange: (_event, date) => onConfirm(formatPickerValue(mode, date)),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
