import type { Participant } from '../api/generated';

const HONORIFIC = /^(dr|prof|mr|mrs|ms|mx)\.?\s+/i;

export function getDisplayName({ name, address }: Participant): string {
  return name || address;
}

/** "Priya Nair" for "Nair, Priya". */
export function putGivenNameFirst(name: string): string {
  return name.split(',').reverse().join(' ').trim();
}

/** "Priya" for "Priya Nair", "Nair, Priya" and "Dr Priya Nair". */
export function getFirstName(participant: Participant): string {
  const givenNameFirst = putGivenNameFirst(getDisplayName(participant));
  return givenNameFirst.replace(HONORIFIC, '').split(/\s/)[0];
}
