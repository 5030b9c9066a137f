import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { PrivacyDetailsResponse } from '../../api/generated';
import LinkRow from './LinkRow';

interface Props {
  details: PrivacyDetailsResponse;
}

export default function LegalRows({ details: { privacyPolicyUrl, termsUrl } }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <LinkRow icon={ShieldCheck} title={t('settings.privacy.policy')} url={privacyPolicyUrl} />
      <LinkRow icon={FileText} title={t('settings.privacy.terms')} url={termsUrl} />
    </>
  );
}
