import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'send',
  inputMode: 'email',
} satisfies TextInputProps;
