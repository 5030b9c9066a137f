const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s.,'’()/_-]+/;
// Unicode does not decompose these into a base letter and a mark.
const BASE_LETTERS: Record<string, string> = { đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss' };

function splitIntoWords(text: string): string[] {
  const letters = text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
  return letters.replace(/[đıłøß]/g, letter => BASE_LETTERS[letter]).split(WORD_SEPARATORS);
}

/** Whether each word of `query` begins a word of `text`, ignoring case, accents and punctuation. */
export function matchesQuery(text: string, query: string): boolean {
  const words = splitIntoWords(text);
  return splitIntoWords(query).every(prefix => words.some(word => word.startsWith(prefix)));
}
