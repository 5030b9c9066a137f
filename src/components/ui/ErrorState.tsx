import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isUnansweredError } from '../../api/errors';
import EmptyState from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export default function ErrorState({ error, onRetry, isRetrying }: Props) {
  const { t } = useTranslation();
  const isOffline = isUnansweredError(error);

  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'neutral' : 'error'}
      title={t(isOffline ? 'common.offline.title' : 'common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
