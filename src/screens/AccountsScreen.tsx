import { useTranslation } from 'react-i18next';
import { useListAccountsQuery } from '../api/generated';
import AccountActions from '../components/accounts/AccountActions';
import AccountCard from '../components/accounts/AccountCard';
import AccountConnectionView from '../components/accounts/AccountConnectionView';
import AiDisclosure from '../components/accounts/AiDisclosure';
import ProviderList from '../components/accounts/ProviderList';
import { Banner, QueryView, Screen, Section, StackHeader } from '../components/ui';
import { useAccountConnection } from '../hooks/useAccountConnection';

interface Props {
  onBack: () => void;
  onOpenPaywall: () => void;
}

export default function AccountsScreen({ onBack, onOpenPaywall }: Props) {
  const { t } = useTranslation();
  const query = useListAccountsQuery();
  const connection = useAccountConnection();

  return (
    <Screen
      header={<StackHeader title={t('settings.accounts.title')} onBack={onBack} />}
      onRefresh={query.refetch}
    >
      <AccountConnectionView connection={connection} />
      <QueryView query={query}>
        {({ items: accounts }) => (
          <>
            {accounts.some(account => account.pauseReason === 'tier_limit') && (
              <Banner
                message={t('settings.accounts.overLimit')}
                action={{ label: t('billing.subscription.seePlans'), onPress: onOpenPaywall }}
              />
            )}
            {accounts.map(account => (
              <AccountCard
                key={account.id}
                account={account}
                connection={connection}
                footer={<AccountActions account={account} />}
              />
            ))}
            <Section title={t('settings.accounts.add')}>
              <ProviderList accounts={accounts} connection={connection} />
            </Section>
            <AiDisclosure />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
