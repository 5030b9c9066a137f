const PLACEHOLDER_PATTERN = /\[\[([^[\]\n]+)\]\]/;

interface Placeholder {
  label: string;
  start: number;
  end: number;
}

/** The first `[[label]]` in `text`; `start` and `end` include the brackets. */
export function findPlaceholder(text: string): Placeholder | null {
  const match = PLACEHOLDER_PATTERN.exec(text);
  return match && { label: match[1], start: match.index, end: match.index + match[0].length };
}

export function hasPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

export function splitPlaceholders(text: string): { text: string; isPlaceholder: boolean }[] {
  return text
    .split(PLACEHOLDER_PATTERN)
    .map((segment, index) => ({ text: segment, isPlaceholder: index % 2 === 1 }));
}
