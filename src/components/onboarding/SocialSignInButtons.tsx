import { useTranslation } from 'react-i18next';
import { useListIdentityProvidersQuery, type EmailVerificationResponse } from '../../api/generated';
import { useSocialSignIn } from '../../hooks/useSocialSignIn';
import { FIELD_HEIGHT } from '../../theme';
import { Banner, Button, Divider, Skeleton, SkeletonShape } from '../ui';
import { PROVIDER_MARKS } from './providerMarks';

interface Props {
  onVerifyEmail: (verification: EmailVerificationResponse) => void;
}

export default function SocialSignInButtons({ onVerifyEmail }: Props) {
  const { t } = useTranslation();
  const { data: providers, isFetching, refetch } = useListIdentityProvidersQuery();
  const { signInWithProvider, pendingProvider, errorMessage } = useSocialSignIn(onVerifyEmail);

  if (providers?.length === 0) {
    return null;
  }
  return (
    <>
      <Divider label={t('onboarding.welcome.or')} />
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      {!providers && isFetching && (
        <Skeleton>
          <SkeletonShape height={FIELD_HEIGHT} />
          <SkeletonShape height={FIELD_HEIGHT} />
          <SkeletonShape height={FIELD_HEIGHT} />
        </Skeleton>
      )}
      {!providers && !isFetching && (
        <Banner
          tone="neutral"
          message={t('onboarding.welcome.providersFailed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {providers?.map(provider => (
        <Button
          key={provider}
          label={t(`onboarding.welcome.continueWith.${provider}`)}
          icon={PROVIDER_MARKS[provider]}
          variant={provider === 'apple' ? 'inverse' : 'card'}
          size="large"
          isBusy={pendingProvider === provider}
          isDisabled={pendingProvider !== null}
          onPress={() => signInWithProvider(provider)}
        />
      ))}
    </>
  );
}
