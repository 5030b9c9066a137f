import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { getErrorMessage, isUnansweredError } from '../api/errors';
import {
  useParseRecipientsMutation,
  type ParsedRecipientsResponse,
  type Participant,
} from '../api/generated';
import { selectIsOffline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import { emailAddressSchema } from '../utils/emailAddress';

const TERMINATED_ADDRESS = /@[^\s,;]+[,;>]$|^\S+@\S+\s$/;
const ADDRESS_LIST = /@.*[,;>@]/s;

export type ParticipantInput = ReturnType<typeof useParticipantInput>;

function mergeParticipants(participants: Participant[], additions: Participant[]): Participant[] {
  const addresses = new Set(participants.map(({ address }) => address));
  return [...participants, ...additions.filter(({ address }) => !addresses.has(address))];
}

/** The state of a `ParticipantField`. */
export function useParticipantInput(
  participants: Participant[],
  onChange: (participants: Participant[]) => void,
) {
  const { t } = useTranslation();
  const [parseRecipients] = useParseRecipientsMutation();
  const isOffline = useAppSelector(selectIsOffline);
  const offlineError = t('common.participants.offline');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  // The user can keep editing while the server parses a list.
  const latest = useRef({ participants, onChange, text });
  useLayoutEffect(() => {
    latest.current = { participants, onChange, text };
    // A list that is parsed after unmount then matches no text, so `onChange` is not called.
    return () => {
      latest.current.text = '';
    };
  });

  function addParticipants(additions: Participant[], remainingText = ''): Participant[] {
    const mergedParticipants = mergeParticipants(latest.current.participants, additions);
    latest.current.onChange(mergedParticipants);
    setText(remainingText);
    setError(undefined);
    return mergedParticipants;
  }

  function applyParsedList(
    listText: string,
    { recipients, invalidEntries }: ParsedRecipientsResponse,
  ): Participant[] | null {
    const entries = invalidEntries.join(', ');
    if (latest.current.text.startsWith(listText)) {
      const appendedText = latest.current.text.slice(listText.length).trimStart();
      addParticipants(recipients, [entries, appendedText].filter(Boolean).join(', '));
    }
    if (invalidEntries.length > 0) {
      setError(t('common.participants.invalid', { count: invalidEntries.length, entries }));
      return null;
    }
    return mergeParticipants(latest.current.participants, recipients);
  }

  /** Converts the text to participants. Resolves to all of them, or to null if any is invalid. */
  async function commitText(value = text): Promise<Participant[] | null> {
    if (value.trim() === '') {
      return participants;
    }
    const address = v.safeParse(emailAddressSchema, value.replace(/[,;]$/, ''));
    if (address.success) {
      return addParticipants([{ name: '', address: address.output }]);
    }
    const result = await parseRecipients({ parseRecipientsRequest: { text: value } });
    if (result.data) {
      return applyParsedList(value, result.data);
    }
    setError(isUnansweredError(result.error) ? offlineError : getErrorMessage(result.error));
    return null;
  }

  const commitOfflineText = useEffectEvent(() => error === offlineError && commitText());
  useEffect(() => {
    if (!isOffline) {
      commitOfflineText();
    }
  }, [isOffline]);

  function changeText(value: string): void {
    const isPasted = value.length > text.length + 1;
    setText(value);
    setError(undefined);
    if (value.length > text.length && (isPasted ? ADDRESS_LIST : TERMINATED_ADDRESS).test(value)) {
      commitText(value);
    }
  }

  function removeParticipant({ address }: Participant): void {
    onChange(participants.filter(participant => participant.address !== address));
  }

  return { participants, text, error, changeText, commitText, addParticipants, removeParticipant };
}
