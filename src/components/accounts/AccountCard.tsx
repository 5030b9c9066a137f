import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useActivateAccountMutation, type AccountResponse } from '../../api/generated';
import type { AccountConnection } from '../../hooks/useAccountConnection';
import { useToast } from '../../hooks/useToast';
import { getAccountTone } from '../../theme';
import { PROVIDER_MARKS } from '../onboarding/providerMarks';
import { Button, Card, Chip, Column, Dot, Icon, Row, Text } from '../ui';
import ImportStatus from './ImportStatus';

const STATE_CHIPS = {
  connected: { tone: 'primary', icon: Check },
  syncing: { tone: 'primary', icon: RefreshCw },
  expired: { tone: 'warning', icon: TriangleAlert },
  tier_limit: { tone: 'neutral', icon: Pause },
  team_policy: { tone: 'neutral', icon: Pause },
} as const;

function getAccountState(account: AccountResponse): keyof typeof STATE_CHIPS {
  if (account.pauseReason) {
    return account.pauseReason;
  }
  if (account.status !== 'connected') {
    return 'expired';
  }
  return account.importProgress ? 'syncing' : 'connected';
}

interface Props {
  account: AccountResponse;
  connection: AccountConnection;
  footer?: ReactNode;
}

export default function AccountCard({ account, connection, footer }: Props) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const [activateAccount, { isLoading: isActivating }] = useActivateAccountMutation();
  const state = getAccountState(account);

  function handleActivate() {
    const message = t('settings.accounts.activated', { label: account.label });
    activateAccount({ accountId: account.id })
      .unwrap()
      .then(() => showToast({ message }), showError);
  }

  return (
    <Card $gap="md">
      <Column $gap="xs">
        <Row $gap="sm">
          <Icon icon={PROVIDER_MARKS[account.provider]} />
          <Row $gap="sm" $fill>
            <Label variant="cardTitle" numberOfLines={2}>
              {account.label}
            </Label>
            <Dot $tone={getAccountTone(account.colorIndex)} />
          </Row>
          <Chip label={t(`settings.accounts.status.${state}`)} {...STATE_CHIPS[state]} />
        </Row>
        <Text color="labelSecondary">{account.address}</Text>
      </Column>
      {state === 'syncing' && account.importProgress && (
        <ImportStatus address={account.address} progress={account.importProgress} />
      )}
      {state !== 'syncing' && state !== 'connected' && (
        <Text variant="detail" color="labelSecondary">
          {t(`settings.accounts.explanation.${state}`)}
        </Text>
      )}
      {state === 'expired' && (
        <Button
          label={t('settings.accounts.reconnect')}
          isBusy={connection.pendingTarget?.accountId === account.id}
          onPress={() => connection.reconnectAccount(account)}
        />
      )}
      {state === 'tier_limit' && (
        <Button
          label={t('settings.accounts.activate')}
          variant="tinted"
          isBusy={isActivating}
          onPress={handleActivate}
        />
      )}
      {footer}
    </Card>
  );
}

const Label = styled(Text)`
  flex-shrink: 1;
`;
