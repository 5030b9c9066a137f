import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { useAskOrganizerMutation, type EventResponse } from '../../api/generated';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useToast } from '../../hooks/useToast';
import { useUpgrade } from '../../hooks/useUpgrade';
import { Button, Row, Text } from '../ui';

interface Props {
  event: EventResponse;
  onStartMove: () => void;
  onOpenDraft: (draftId: string) => void;
}

export default function EventActions({ event, onStartMove, onOpenDraft }: Props) {
  const { joinUrl, rescheduleMode } = event;
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { showError } = useToast();
  const { retryAfterUpgrade } = useUpgrade();
  const [askOrganizer, { isLoading }] = useAskOrganizerMutation();

  async function handleAskOrganizer() {
    try {
      const draft = await retryAfterUpgrade(() => askOrganizer({ eventId: event.id }).unwrap());
      onOpenDraft(draft.id);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      {rescheduleMode === 'ask_organizer' && (
        <Text variant="detail" color="labelSecondary" align="center">
          {t('day.event.askOrganizerHint')}
        </Text>
      )}
      <Row $gap="sm" $wrap>
        {rescheduleMode !== null && (
          <Button
            label={t('day.event.reschedule')}
            icon={CalendarClock}
            variant="neutral"
            size="large"
            fillsRow
            isBusy={isLoading}
            onPress={rescheduleMode === 'move' ? onStartMove : handleAskOrganizer}
          />
        )}
        {joinUrl !== null && (
          <Button
            label={t('day.event.join')}
            icon={Video}
            size="large"
            fillsRow
            onPress={() => openLink(joinUrl)}
          />
        )}
      </Row>
    </>
  );
}
