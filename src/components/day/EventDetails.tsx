import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../api/generated';
import { useAccount } from '../../hooks/useAccounts';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getAccountTone } from '../../theme';
import { describeEventPeriod } from '../../utils/eventText';
import { Section, Text, TileRow } from '../ui';
import AttendeeRow from './AttendeeRow';
import { EVENT_STYLES } from './eventStyles';

// The sheet's header truncates a title after two lines.
const MAX_HEADER_TITLE_LENGTH = 55;

interface Props {
  event: EventResponse;
}

export default function EventDetails({ event }: Props) {
  const { t } = useTranslation();
  const account = useAccount(event.accountId);
  const { dates, times } = describeEventPeriod(event, useDateFormat());

  return (
    <>
      {event.title.length > MAX_HEADER_TITLE_LENGTH && <Text selectable>{event.title}</Text>}
      <TileRow icon={Clock} tone={EVENT_STYLES[event.kind].tone} title={dates} detail={times} />
      {event.location !== '' && (
        <TileRow icon={MapPin} tone="neutral" title={event.location} isTitleSelectable />
      )}
      {account && (
        <TileRow
          icon={Calendar}
          tone={getAccountTone(account.colorIndex)}
          title={t('day.event.calendar', { label: account.label })}
          detail={event.isBusy ? account.address : t('day.event.shownAsFree')}
        />
      )}
      {event.attendees.some(attendee => !attendee.isSelf) && (
        <Section title={t('day.timeline.people', { count: event.attendees.length })}>
          {event.attendees.map(attendee => (
            <AttendeeRow key={attendee.address} attendee={attendee} />
          ))}
        </Section>
      )}
    </>
  );
}
