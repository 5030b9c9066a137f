import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { SlotSearch } from '../../hooks/useSlotSearch';
import { DateTimeField, IconButton, Section } from '../ui';
import SlotResults from './SlotResults';

interface Props {
  search: SlotSearch;
}

export default function SlotPicker({ search }: Props) {
  const { t } = useTranslation();
  const { getLocalDate } = useDateFormat();

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('day.findTime.date')}
        value={search.date}
        placeholder={t('day.findTime.comingWeek')}
        minimumDate={getLocalDate(Date.now())}
        trailing={
          search.date !== null && (
            <IconButton
              icon={X}
              variant="plain"
              label={t('day.findTime.clearDate')}
              onPress={() => search.setDate(null)}
            />
          )
        }
        onChange={search.setDate}
      />
      <Section title={t('day.findTime.bestTimes')}>
        <SlotResults search={search} />
      </Section>
    </>
  );
}
