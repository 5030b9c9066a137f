import { useTranslation } from 'react-i18next';
import EmailForm, { type SentCode } from '../components/onboarding/EmailForm';
import { PageIntro, Screen, StackHeader } from '../components/ui';

interface Props {
  suggestedEmail?: string;
  onCodeSent: (sentCode: SentCode) => void;
  onBack: () => void;
}

/** Follows a social sign-in whose provider has not verified the user's address. */
export default function VerifyEmailScreen({ suggestedEmail, onCodeSent, onBack }: Props) {
  const { t } = useTranslation();

  return (
    <Screen header={<StackHeader onBack={onBack} />}>
      <PageIntro title={t('onboarding.verifyEmail.title')}>
        {t('onboarding.verifyEmail.message')}
      </PageIntro>
      <EmailForm defaultEmail={suggestedEmail} onCodeSent={onCodeSent} />
    </Screen>
  );
}
