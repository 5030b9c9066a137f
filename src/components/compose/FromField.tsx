import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAccount, useAccounts } from '../../hooks/useAccounts';
import { getAccountTone, spacing } from '../../theme';
import { ChoiceSheet, Column, Dot, Field, Icon, Text, Touchable } from '../ui';

interface Props {
  accountId: string;
  onChange: (accountId: string) => void;
}

export default function FromField({ accountId, onChange }: Props) {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const account = useAccount(accountId);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Field error={account?.isWritable ? undefined : t('compose.readOnlyAccount')}>
      <Selector
        aria-label={t('compose.fromAddress', { address: account?.address })}
        onPress={() => setIsChoosing(true)}
      >
        <Text color="labelTertiary">{t('compose.from')}</Text>
        {account && <Dot $tone={getAccountTone(account.colorIndex)} />}
        <Column $fill>
          <Text numberOfLines={1}>{account?.address}</Text>
        </Column>
        <Icon icon={ChevronsUpDown} size={16} color="labelTertiary" />
      </Selector>
      {isChoosing && (
        <ChoiceSheet
          title={t('compose.chooseAccount')}
          options={accounts.map(({ id, label, address }) => ({
            value: id,
            label,
            detail: address,
          }))}
          value={accountId}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}

const Selector = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  align-self: stretch;
  gap: ${spacing.sm}px;
`;
