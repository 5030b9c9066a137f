import type { Participant } from '../../api/generated';
import { useAccount } from '../../hooks/useAccounts';
import { getAccountTone } from '../../theme';
import { getDisplayName } from '../../utils/participant';
import { Avatar } from '../ui';

interface Props {
  participant: Participant;
  accountId: string;
  size?: number;
}

export default function ThreadAvatar({ participant, accountId, size }: Props) {
  const account = useAccount(accountId);

  return (
    <Avatar
      name={getDisplayName(participant)}
      size={size}
      accountTone={account && getAccountTone(account.colorIndex)}
    />
  );
}
