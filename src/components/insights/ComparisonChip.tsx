import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../utils/duration';
import { Chip } from '../ui';

interface Props {
  minutes: number;
  previousMinutes: number;
  isCurrentWeek: boolean;
}

export default function ComparisonChip({ minutes, previousMinutes, isCurrentWeek }: Props) {
  const { t } = useTranslation();
  const difference = Math.round(minutes) - Math.round(previousMinutes);
  const duration = formatDuration(Math.abs(difference));

  if (difference > 0) {
    return (
      <Chip tone="primary" icon={TrendingUp} label={t('insights.comparison.more', { duration })} />
    );
  }
  if (difference === 0) {
    return <Chip label={t('insights.comparison.same')} />;
  }
  // A week in progress has not fallen short yet.
  if (isCurrentWeek) {
    return (
      <Chip
        label={t('insights.comparison.lastWeek', { duration: formatDuration(previousMinutes) })}
      />
    );
  }
  return <Chip icon={TrendingDown} label={t('insights.comparison.less', { duration })} />;
}
