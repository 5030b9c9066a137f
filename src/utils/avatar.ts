import type { Tone } from '../theme';
import { putGivenNameFirst } from './participant';

const AVATAR_TONES: Tone[] = ['primary', 'info', 'secondary', 'warning', 'error'];

/** Takes a display name ("Priya Nair", "Nair, Priya") or an email address. */
export function getInitials(name: string): string {
  const givenNameFirst = putGivenNameFirst(name.split('@')[0]);
  const words = givenNameFirst.match(/[\p{L}\p{N}][^\s._]*/gu) ?? ['?'];
  const outerWords = words.filter((_word, index) => index === 0 || index === words.length - 1);
  const initials = outerWords.map(word => [...word][0].toUpperCase());
  // Two letters of a caseless script would join (Arabic) or read as a word (Chinese).
  return /\p{Lo}/u.test(initials[0]) ? initials[0] : initials.join('');
}

export function getAvatarTone(name: string): Tone {
  const checksum = [...name.toLowerCase()].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}
