import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { BookingType } from '../../hooks/useFindTime';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/duration';
import { FilterPill } from '../ui';

const DURATIONS_IN_MINUTES: Record<BookingType, number[]> = {
  book: [15, 30, 45, 60, 90, 120],
  protect: [30, 60, 90, 120, 180, 240],
};
// A scroll view clips its children's `hitSlop`.
const HIT_SLOP_PADDING = 6;

interface Props {
  type: BookingType;
  value?: number;
  onChange: (minutes: number) => void;
}

export default function DurationPicker({ type, value, onChange }: Props) {
  const { t } = useTranslation();
  const presets = DURATIONS_IN_MINUTES[type];
  const options = [...new Set(value ? [...presets, value] : presets)].sort((a, b) => a - b);

  return (
    <ScrollView
      role="radiogroup"
      accessibilityLabel={t('day.findTime.length')}
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.options}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
    >
      {options.map(minutes => (
        <FilterPill
          key={minutes}
          label={formatDuration(minutes)}
          background="fill"
          fillsRow
          isSelected={minutes === value}
          onPress={() => onChange(minutes)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg, marginVertical: -HIT_SLOP_PADDING },
  options: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: HIT_SLOP_PADDING,
  },
});
