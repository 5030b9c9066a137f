import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generated';
import { useAppDispatch } from '../../store/hooks';
import { CenteredPage, EmptyState } from '../ui';

interface Props {
  onRetry: () => void;
}

export default function CrashRecovery({ onRetry }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function handleReload() {
    // A cached response that caused the crash would cause it again.
    dispatch(api.util.resetApiState());
    onRetry();
  }

  return (
    <CenteredPage>
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.reload'), onPress: handleReload }}
      />
    </CenteredPage>
  );
}
