import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { PrivacyDetailsResponse } from '../../api/generated';
import { ListRow } from '../ui';

interface Props {
  details: PrivacyDetailsResponse;
}

export default function AiServiceRows({ details: { aiServiceName, aiRegion } }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <ListRow icon={Sparkles} title={t('settings.privacy.ai.service')} value={aiServiceName} />
      <ListRow icon={MapPin} title={t('settings.privacy.ai.region')} value={aiRegion} />
    </>
  );
}
