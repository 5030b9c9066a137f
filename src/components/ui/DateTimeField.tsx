import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { PICKER_VALUE_PATTERNS } from '../../services/nativeComponents';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import Field from './Field';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  mode: 'date' | 'time';
  label: string;
  /** `yyyy-MM-dd` in date mode and `HH:mm` in time mode. */
  value: string | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  error?: string;
  trailing?: ReactNode;
}

export default function DateTimeField({
  mode,
  label,
  value,
  placeholder,
  onChange,
  minimumDate,
  error,
  trailing,
}: Props) {
  const { DateTimePicker } = useServices().components;
  const { formatRelativeDay, formatClockTime, formatPattern } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatRelativeDay : formatClockTime;
  const formattedValue = value === null ? placeholder : formatValue(value);

  function handleConfirm(selectedValue: string) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field error={error} isFocused={isOpen}>
      <Trigger aria-label={`${label}, ${formattedValue}`} onPress={() => setIsOpen(true)}>
        <Icon icon={mode === 'date' ? Calendar : Clock} size={18} color="labelTertiary" />
        <Label color="labelTertiary">{label}</Label>
        <Text weight="medium">{formattedValue}</Text>
      </Trigger>
      {trailing}
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value ?? formatPattern(Date.now(), PICKER_VALUE_PATTERNS[mode])}
          minimumDate={minimumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const Trigger = styled(Touchable)`
  flex: 1;
  flex-flow: row wrap;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: 15px 0;
`;

const Label = styled(Text)`
  flex-grow: 1;
`;
