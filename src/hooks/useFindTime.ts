import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAgentsQuery, type Participant } from '../api/generated';
import { useAccounts } from './useAccounts';
import { useParticipantInput } from './useParticipantInput';
import { useSlotSearch } from './useSlotSearch';

const MAX_ATTENDEE_COUNT = 20;
// The server's limit of 200 less the prefix of a focus block.
export const MAX_TITLE_LENGTH = 190;

export type BookingType = 'book' | 'protect';

export interface FindTimeDefaults {
  attendees?: Participant[];
  title?: string;
  accountId?: string;
  date?: string;
}

export function useFindTime(
  defaults: FindTimeDefaults,
  onBook: (date: string, proposalId: string) => void,
) {
  const { t } = useTranslation();
  const { data: agents } = useListAgentsQuery();
  const accounts = useAccounts().filter(account => account.isWritable);
  const defaultTitle = (defaults.title ?? '').slice(0, MAX_TITLE_LENGTH);
  const [type, setType] = useState<BookingType>('book');
  const [title, setTitle] = useState(defaultTitle);
  const [attendees, setAttendees] = useState(defaults.attendees ?? []);
  const [durations, setDurations] = useState<Partial<Record<BookingType, number>>>({});
  const [preferredAccountId, setAccountId] = useState(defaults.accountId);
  const attendeeInput = useParticipantInput(attendees, setAttendees);

  const accountId = (accounts.find(({ id }) => id === preferredAccountId) ?? accounts.at(0))?.id;
  const hasTooManyAttendees = type === 'book' && attendees.length > MAX_ATTENDEE_COUNT;
  const criteria = useMemo(
    () =>
      hasTooManyAttendees
        ? null
        : {
            type,
            accountId,
            durationMinutes: durations[type],
            attendees: type === 'book' ? attendees : [],
          },
    [accountId, attendees, durations, hasTooManyAttendees, type],
  );
  const search = useSlotSearch({ criteria, initialDate: defaults.date, onBook });

  // The server applies the same settings to a search without a duration.
  const defaultDuration =
    type === 'book'
      ? agents?.scheduler.config.durationMinutes
      : agents?.focusProtector.config.blockMinutes;

  function submitBooking(): void {
    const trimmedTitle = title.trim();
    if (type === 'protect') {
      search.bookSlot(trimmedTitle && t('day.findTime.focusTitle', { title: trimmedTitle }));
    } else if (attendeeInput.text.trim() === '') {
      search.bookSlot(trimmedTitle);
    } else {
      // The shown slots do not include the person still being typed, so they are searched again.
      attendeeInput.commitText();
    }
  }

  return {
    type,
    title,
    attendeeInput,
    attendeeError: hasTooManyAttendees
      ? t('day.findTime.tooManyAttendees', { count: MAX_ATTENDEE_COUNT })
      : undefined,
    durationMinutes: durations[type] ?? defaultDuration,
    accounts,
    accountId,
    search,
    hasUnsavedChanges:
      title !== defaultTitle ||
      attendeeInput.text !== '' ||
      attendees.some(attendee => !defaults.attendees?.includes(attendee)),
    setType,
    setTitle,
    setDuration: (minutes: number) => setDurations({ ...durations, [type]: minutes }),
    setAccountId,
    submitBooking,
  };
}
