import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import {
  useGetSubscriptionQuery,
  useGetTeamMembershipQuery,
  type AccountResponse,
} from '../../api/generated';
import { MAIL_PROVIDERS } from '../../constants/providers';
import type { AccountConnection } from '../../hooks/useAccountConnection';
import { PROVIDER_MARKS } from '../onboarding/providerMarks';
import { Banner, Button, IconTile, ListCard, ListRow } from '../ui';

const TILE_TONES = { gmail: 'error', outlook: 'info' } as const;

interface Props {
  accounts: AccountResponse[];
  connection: AccountConnection;
}

export default function ProviderList({ accounts, connection }: Props) {
  const { t } = useTranslation();
  const { data: subscription } = useGetSubscriptionQuery();
  const allowedProviders = useGetTeamMembershipQuery().data?.policies.providers ?? MAIL_PROVIDERS;
  const { pendingTarget, connectAccount } = connection;
  const accountCount = accounts.filter(account => account.pauseReason !== 'team_policy').length;

  // No tier adds accounts to a paid one, so the Paywall would have nothing to offer.
  if (
    subscription &&
    subscription.tier !== 'none' &&
    accountCount >= subscription.limits.maxAccountCount
  ) {
    const message = t('settings.accounts.planFull', { count: subscription.limits.maxAccountCount });
    return <Banner tone="neutral" icon={Info} message={message} />;
  }
  return (
    <ListCard>
      {MAIL_PROVIDERS.map(provider => {
        const name = t(`onboarding.providers.${provider}.name`);
        const isAllowed = allowedProviders.includes(provider);
        return (
          <ListRow
            key={provider}
            title={name}
            detail={t(
              isAllowed
                ? `onboarding.providers.${provider}.detail`
                : 'onboarding.connection.blockedByTeam',
            )}
            leading={
              <IconTile icon={PROVIDER_MARKS[provider]} tone={TILE_TONES[provider]} size={44} />
            }
            trailing={
              <Button
                label={t('onboarding.connection.connect')}
                accessibilityLabel={t('onboarding.connection.connectProvider', { provider: name })}
                variant="tinted"
                size="small"
                isBusy={pendingTarget?.provider === provider && !pendingTarget.accountId}
                isDisabled={!isAllowed}
                onPress={() => connectAccount(provider)}
              />
            }
          />
        );
      })}
    </ListCard>
  );
}
