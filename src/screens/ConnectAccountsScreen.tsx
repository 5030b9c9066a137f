import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useListAccountsQuery } from '../api/generated';
import AccountCard from '../components/accounts/AccountCard';
import AccountConnectionView from '../components/accounts/AccountConnectionView';
import AiDisclosure from '../components/accounts/AiDisclosure';
import ProviderList from '../components/accounts/ProviderList';
import SignOutDialog from '../components/settings/SignOutDialog';
import {
  Button,
  Column,
  IconButton,
  OfflineBanner,
  PageIntro,
  Screen,
  Section,
  StackHeader,
  Text,
  TextButton,
} from '../components/ui';
import { useAccountConnection } from '../hooks/useAccountConnection';
import { useCurrentUser } from '../store/currentUser';
import { useAppDispatch } from '../store/hooks';
import { onboardingCompleted } from '../store/sessionSlice';

interface Props {
  onOpenSettings: () => void;
}

export default function ConnectAccountsScreen({ onOpenSettings }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email } = useCurrentUser();
  const accounts = useListAccountsQuery().data?.items ?? [];
  const connection = useAccountConnection();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen
      header={
        <StackHeader
          actions={
            <IconButton icon={Settings} label={t('common.settings')} onPress={onOpenSettings} />
          }
        />
      }
      footer={
        accounts.length > 0 && (
          <Button
            label={t('onboarding.connect.finish')}
            size="large"
            onPress={() => dispatch(onboardingCompleted())}
          />
        )
      }
    >
      <PageIntro title={t('onboarding.connect.title')}>{t('onboarding.connect.message')}</PageIntro>
      <OfflineBanner message={t('onboarding.connect.offline')} />
      <AccountConnectionView connection={connection} />
      <ProviderList accounts={accounts} connection={connection} />
      {accounts.length > 0 && (
        <Section title={t('settings.accounts.connected')}>
          {accounts.map(account => (
            <AccountCard key={account.id} account={account} connection={connection} />
          ))}
        </Section>
      )}
      <AiDisclosure />
      {accounts.length === 0 && (
        <SessionNote $gap="sm" $align="center">
          <Text variant="detail" color="labelSecondary" align="center">
            {t('onboarding.connect.signedInAs', { email })}
          </Text>
          <TextButton label={t('settings.signOut.title')} onPress={() => setIsSignOutOpen(true)} />
        </SessionNote>
      )}
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

const SessionNote = styled(Column)`
  margin-top: auto;
`;
