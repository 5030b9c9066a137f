import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../api/generated';
import { useSlotSearch } from '../../hooks/useSlotSearch';
import { getEventTitle } from '../../utils/eventText';
import BookButton from '../findTime/BookButton';
import SlotPicker from '../findTime/SlotPicker';
import { Sheet } from '../ui';
import EventActions from './EventActions';
import EventDetails from './EventDetails';

interface Props {
  event: EventResponse;
  onClose: () => void;
  onMove: (date: string, proposalId: string) => void;
  onOpenDraft: (draftId: string) => void;
}

/** Both steps share one sheet, because iOS cannot present a modal while another is dismissed. */
export default function EventSheet({ event, onClose, onMove, onOpenDraft }: Props) {
  const { t } = useTranslation();
  const [isMoving, setIsMoving] = useState(false);
  const criteria = useMemo(
    () => (isMoving ? ({ type: 'move', eventId: event.id } as const) : null),
    [event.id, isMoving],
  );
  const search = useSlotSearch({ criteria, onBook: onMove });
  const title = getEventTitle(event);

  function handleOpenDraft(draftId: string) {
    onClose();
    onOpenDraft(draftId);
  }

  if (isMoving) {
    const guests = event.attendees.filter(attendee => !attendee.isSelf);
    return (
      <Sheet
        title={t('day.event.moveTitle', { title })}
        footer={
          <BookButton
            type="move"
            guests={guests}
            isDisabled={!search.selectedSlot}
            onPress={search.bookSlot}
          />
        }
        onClose={onClose}
      >
        <SlotPicker search={search} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      footer={
        <EventActions
          event={event}
          onStartMove={() => setIsMoving(true)}
          onOpenDraft={handleOpenDraft}
        />
      }
      onClose={onClose}
    >
      <EventDetails event={event} />
    </Sheet>
  );
}
