import type { TextStyle } from 'react-native';

const FIRST_LETTER = /\p{L}/u;
// The Hebrew and Arabic blocks, the scripts between them, and their presentation forms.
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Aligns mail by its own script, since iOS otherwise follows the app's language. */
export function getTextAlignment(text: string): TextStyle['textAlign'] {
  return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '') ? 'right' : undefined;
}
