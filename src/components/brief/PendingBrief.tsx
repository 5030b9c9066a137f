import Hourglass from 'lucide-react-native/icons/hourglass';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import type { BriefResponse } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { EmptyState } from '../ui';

interface Props {
  brief: BriefResponse;
  isCreating: boolean;
  onCreate: () => void;
}

export default function PendingBrief({ brief, isCreating, onCreate }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const action = { label: t('brief.createNow'), isBusy: isCreating, onPress: onCreate };

  if (brief.status === 'preparing') {
    return (
      <EmptyState
        icon={Hourglass}
        title={t('brief.preparing.title')}
        message={t('brief.preparing.message')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={Sunrise}
      title={t('brief.scheduled.title', { time: formatTime(brief.scheduledAt) })}
      message={t('brief.scheduled.message')}
      action={action}
    />
  );
}
