export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
