import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isTierLimitError } from '../../api/errors';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useProposalText } from '../../hooks/useProposalText';
import type { SlotSearch } from '../../hooks/useSlotSearch';
import { radius } from '../../theme';
import { Column, OptionCard, Skeleton, SkeletonShape } from '../ui';
import SearchNotice from './SearchNotice';

const SLOT_COUNT = 3;
const SLOT_HEIGHT = 64;

interface Props {
  search: SlotSearch;
}

export default function SlotResults({ search }: Props) {
  const { result, error } = search;
  const { t } = useTranslation();
  const { formatDateTime, formatLongDate, formatShortDate } = useDateFormat();
  const { getNoSlotMessage, getRationale } = useProposalText();

  if (isTierLimitError(error)) {
    // The server refuses the search again, which opens the Paywall.
    return (
      <SearchNotice
        icon={Lock}
        tone="primary"
        title={t('day.findTime.lockedTitle')}
        message={t('day.findTime.lockedMessage')}
        action={{ label: t('day.findTime.seePlans'), onPress: search.runSearch }}
      />
    );
  }
  if (error) {
    return (
      <SearchNotice
        icon={CircleAlert}
        tone="error"
        title={t('day.findTime.searchFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: search.runSearch }}
      />
    );
  }
  if (!result) {
    return (
      <Skeleton>
        <Column $gap="sm">
          {Array.from({ length: SLOT_COUNT }, (_value, index) => (
            <SkeletonShape key={index} height={SLOT_HEIGHT} borderRadius={radius.card} />
          ))}
        </Column>
      </Skeleton>
    );
  }
  if (result.noSlot) {
    const nextDate = result.noSlot.nextAvailableDate;
    return (
      <SearchNotice
        icon={CalendarX}
        tone="warning"
        title={getNoSlotMessage(result.noSlot)}
        message={
          nextDate
            ? t('day.noSlot.nextAvailable', { date: formatLongDate(nextDate) })
            : t('day.noSlot.noneAvailable')
        }
        action={
          nextDate
            ? {
                label: t('day.noSlot.showDate', { date: formatShortDate(nextDate) }),
                onPress: () => search.setDate(nextDate),
              }
            : undefined
        }
      />
    );
  }
  return (
    <Column role="radiogroup" aria-label={t('day.findTime.bestTimes')} $gap="sm">
      {result.items.map(slot => (
        <OptionCard
          key={slot.id}
          title={formatDateTime(slot.newStart)}
          detail={
            slot.areAttendeesFree
              ? `${getRationale(slot)} · ${t('day.proposal.allFree')}`
              : getRationale(slot)
          }
          isSelected={slot === search.selectedSlot}
          onPress={() => search.selectStart(slot.newStart)}
        />
      ))}
    </Column>
  );
}
