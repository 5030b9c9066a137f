import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';

interface Props {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export default function Toggle({ label, isOn, onChange, isDisabled }: Props) {
  const { colors } = useTheme();

  // Unlike `View`, `Switch` does not translate `aria-*` props for the native view.
  return (
    <Switch
      accessibilityLabel={label}
      accessibilityState={{ disabled: isDisabled }}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.separator, true: colors.primary }}
      ios_backgroundColor={colors.separator}
    />
  );
}
