import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Text } from '../ui';

interface Props {
  since?: string | null;
}

export default function SearchRange({ since }: Props) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormat();

  if (!since) {
    return null;
  }
  return (
    <Text variant="detail" color="labelTertiary" align="center">
      {t('search.range', { date: formatDayMonth(since) })}
    </Text>
  );
}
