import { useTranslation } from 'react-i18next';
import BookButton from '../components/findTime/BookButton';
import CalendarPicker from '../components/findTime/CalendarPicker';
import DurationPicker from '../components/findTime/DurationPicker';
import SlotPicker from '../components/findTime/SlotPicker';
import ParticipantField from '../components/participants/ParticipantField';
import { SegmentedControl, Sheet, TextField } from '../components/ui';
import {
  MAX_TITLE_LENGTH,
  useFindTime,
  type BookingType,
  type FindTimeDefaults,
} from '../hooks/useFindTime';

const BOOKING_TYPES: BookingType[] = ['book', 'protect'];

interface Props {
  defaults: FindTimeDefaults;
  onBook: (date: string, proposalId: string) => void;
  onClose: () => void;
}

export default function FindTimeScreen({ defaults, onBook, onClose }: Props) {
  const { t } = useTranslation();
  const form = useFindTime(defaults, onBook);

  return (
    <Sheet
      title={t('day.findTime.title')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      sharesParentModal
      footer={
        <BookButton
          type={form.type}
          guests={form.attendeeInput.participants}
          isDisabled={!form.search.selectedSlot}
          onPress={form.submitBooking}
        />
      }
      onClose={onClose}
    >
      <SegmentedControl
        options={BOOKING_TYPES.map(value => ({ value, label: t(`day.findTime.types.${value}`) }))}
        value={form.type}
        onChange={form.setType}
      />
      <TextField
        label={t(`day.findTime.titleLabels.${form.type}`)}
        isLabelInline
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        value={form.title}
        onChangeText={form.setTitle}
      />
      {form.type === 'book' && (
        <ParticipantField
          label={t('day.findTime.attendees')}
          placeholder={t('day.findTime.attendeesPlaceholder')}
          input={form.attendeeInput}
          error={form.attendeeError}
        />
      )}
      <DurationPicker type={form.type} value={form.durationMinutes} onChange={form.setDuration} />
      {!form.attendeeError && <SlotPicker search={form.search} />}
      {form.accounts.length > 1 && (
        <CalendarPicker
          accounts={form.accounts}
          value={form.accountId}
          onChange={form.setAccountId}
        />
      )}
    </Sheet>
  );
}
