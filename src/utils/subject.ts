const SUBJECT_PREFIXES = /^(?:\s*(?:re|aw|sv|antw|fwd?|wg|tr|回复|转发)\s*[:：])+\s*/i;

export function removeSubjectPrefixes(subject: string): string {
  return subject.replace(SUBJECT_PREFIXES, '');
}
