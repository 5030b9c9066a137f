import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import Banner from './Banner';

interface Props {
  message?: string;
}

/** Renders nothing while online. */
export default function OfflineBanner({ message }: Props) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);

  if (!isOffline) {
    return null;
  }
  return <Banner tone="neutral" icon={WifiOff} message={message ?? t('common.offline.banner')} />;
}
