import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccounts';
import { Column, Row, Text } from '../ui';

export const LEADING_SIZE = 44;

interface Props {
  leading: ReactNode;
  title: string;
  accountId: string;
  time: string;
  trailing?: ReactNode;
}

export default function RequestHeader({ leading, title, accountId, time, trailing }: Props) {
  const account = useAccount(accountId);

  return (
    <Row $gap="md">
      {leading}
      <Column $fill>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="labelSecondary">
          {account ? `${account.label} · ${time}` : time}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
