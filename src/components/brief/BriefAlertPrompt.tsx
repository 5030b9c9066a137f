import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Banner } from '../ui';

const PROMPT_STYLES = {
  undetermined: { icon: Bell, tone: 'info' },
  denied: { icon: BellOff, tone: 'neutral' },
} as const;

/** Renders nothing once notifications are allowed. */
export default function BriefAlertPrompt() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      {...PROMPT_STYLES[permission]}
      message={t(`brief.alert.${permission}.message`)}
      action={{ label: t(`brief.alert.${permission}.action`), onPress: requestPermission }}
    />
  );
}
