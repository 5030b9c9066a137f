import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { EmailVerificationResponse } from '../api/generated';
import EmailForm, { type SentCode } from '../components/onboarding/EmailForm';
import SocialSignInButtons from '../components/onboarding/SocialSignInButtons';
import { Column, Icon, Logo, Row, Screen, Text } from '../components/ui';
import { spacing } from '../theme';

// In a narrower window, each line of the headline would wrap.
const MIN_DISPLAY_HEADLINE_WIDTH = 375;

interface Props {
  onCodeSent: (sentCode: SentCode) => void;
  onVerifyEmail: (verification: EmailVerificationResponse) => void;
}

export default function WelcomeScreen({ onCodeSent, onVerifyEmail }: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const headlineVariant = width < MIN_DISPLAY_HEADLINE_WIDTH ? 'title' : 'display';

  return (
    <Screen>
      <Content $gap="md">
        <Hero $gap="xxl" $justify="center">
          <Logo size={64} />
          <Column $gap="md">
            <Text role="heading" variant={headlineVariant}>
              {`${t('onboarding.welcome.headline')}\n`}
              <Text variant={headlineVariant} color="primary">
                {t('onboarding.welcome.accentHeadline')}
              </Text>
            </Text>
            <Text variant="cardTitle" weight="regular" color="labelSecondary">
              {t('onboarding.welcome.message')}
            </Text>
          </Column>
        </Hero>
        <EmailForm onCodeSent={onCodeSent} />
        <SocialSignInButtons onVerifyEmail={onVerifyEmail} />
        <Footnote $gap="sm" $justify="center" $wrap>
          <Icon icon={ShieldCheck} size={15} color="labelSecondary" />
          <Text variant="detail" color="labelSecondary">
            {t('onboarding.welcome.dataResidency')}
          </Text>
        </Footnote>
      </Content>
    </Screen>
  );
}

const Content = styled(Column)`
  flex-grow: 1;
  padding: 0 ${spacing.sm}px;
`;

const Hero = styled(Column)`
  flex-grow: 1;
  padding: ${spacing.lg}px 0 ${spacing.xxl}px;
`;

const Footnote = styled(Row)`
  margin-top: ${spacing.sm}px;
`;
