const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s.,'’()/_-]+/;

function splitIntoWords(text: string): string[] {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().split(WORD_SEPARATORS);
}

/** Whether each word of `query` begins a word of `text`, ignoring case, accents and punctuation. */
export function matchesQuery(text: string, query: string): boolean {
  const words = splitIntoWords(text);
  return splitIntoWords(query).every(prefix => words.some(word => word.startsWith(prefix)));
}
