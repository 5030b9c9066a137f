import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import CodeInput from '../components/onboarding/CodeInput';
import {
  Banner,
  Column,
  PageIntro,
  Row,
  Screen,
  StackHeader,
  Text,
  TextButton,
} from '../components/ui';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { CODE_LENGTH, useCodeEntry } from '../hooks/useCodeEntry';
import { spacing } from '../theme';

interface Props {
  email: string;
  lifetimeMinutes: number;
  /** Links a social identity to `email` once the code is verified. */
  linkToken?: string;
  onBack: () => void;
}

export default function CodeEntryScreen({ email, lifetimeMinutes, linkToken, onBack }: Props) {
  const { t } = useTranslation();
  const entry = useCodeEntry(email, linkToken);
  const retryAction = { label: t('common.retry'), onPress: entry.resubmitCode };
  useAnnouncement(entry.isVerifying ? t('onboarding.code.verifying') : undefined);

  return (
    <Screen header={<StackHeader onBack={onBack} />}>
      <PageIntro title={t('onboarding.code.title')}>
        {`${t('onboarding.code.message')}\n`}
        <Text weight="semibold">{email}</Text>
      </PageIntro>
      <Content $gap="lg">
        <CodeInput
          code={entry.code}
          length={CODE_LENGTH}
          hasError={entry.errorMessage !== null}
          onChange={entry.changeCode}
        />
        <Row $gap="sm" $justify="space-between" $wrap>
          <Text variant="detail" color="labelSecondary">
            {entry.isVerifying
              ? t('onboarding.code.verifying')
              : t('onboarding.code.lifetime', { minutes: lifetimeMinutes })}
          </Text>
          {entry.secondsUntilResend > 0 ? (
            <Text variant="detail" color="labelSecondary" isTabular>
              {t('onboarding.code.resendIn', {
                seconds: String(entry.secondsUntilResend).padStart(2, '0'),
              })}
            </Text>
          ) : (
            <TextButton
              label={t('onboarding.code.resend')}
              isDisabled={entry.isResending}
              onPress={entry.resendCode}
            />
          )}
        </Row>
        {entry.errorMessage ? (
          <Banner
            tone="error"
            message={entry.errorMessage}
            action={entry.code.length === CODE_LENGTH ? retryAction : undefined}
          />
        ) : null}
      </Content>
    </Screen>
  );
}

const Content = styled(Column)`
  padding: ${spacing.sm}px;
`;
