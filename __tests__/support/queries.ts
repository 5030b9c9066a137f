import { screen } from '@testing-library/react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

/** Testing Library's role query and `toBeChecked` recognise only the iOS switch. */
export function isSwitchOn(label: string): boolean {
  const { value: iosValue, on: androidValue } = screen.getByLabelText(label).props;
  return iosValue ?? androidValue;
}
