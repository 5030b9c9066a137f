import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getEventTitle } from '../../utils/eventText';
import { EVENT_STYLES } from '../day/eventStyles';
import { Button, ListRow } from '../ui';

interface Props {
  event: EventResponse;
  briefDate: string;
  onOpenEvent: (date: string, eventId: string) => void;
}

export default function NextEventRow({ event, briefDate, onOpenEvent }: Props) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { formatRelativeDay, formatTimeRange, getLocalDate } = useDateFormat();
  const { attendees, joinUrl } = event;
  const title = getEventTitle(event);
  const startDate = getLocalDate(event.start);
  const isOnLaterDate = startDate > briefDate;
  const details = [
    isOnLaterDate && formatRelativeDay(startDate),
    event.isAllDay ? t('day.allDay') : formatTimeRange(event.start, event.end),
    attendees.length > 1 && t('brief.next.attendees', { count: attendees.length }),
  ];

  return (
    <ListRow
      {...EVENT_STYLES[event.kind]}
      title={title}
      detail={details.filter(Boolean).join(' · ')}
      onPress={() => onOpenEvent(isOnLaterDate ? startDate : briefDate, event.id)}
      trailing={
        joinUrl ? (
          <Button
            label={t('brief.next.join')}
            accessibilityLabel={t('brief.next.joinLabel', { title })}
            icon={Video}
            variant="neutral"
            size="small"
            onPress={() => openLink(joinUrl)}
          />
        ) : null
      }
    />
  );
}
