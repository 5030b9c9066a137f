import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { MessageResponse } from '../../api/generated';
import { useAccounts } from '../../hooks/useAccounts';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme';
import { getDisplayName, getFirstName } from '../../utils/participant';
import { Avatar, Text, Touchable } from '../ui';

interface Props {
  message: MessageResponse;
  isExpanded: boolean;
  onPress: () => void;
}

export default function MessageHeading({ message, isExpanded, onPress }: Props) {
  const { t } = useTranslation();
  const { formatListTime } = useDateFormat();
  const ownAddresses = useAccounts().flatMap(({ address, aliases }) => [address, ...aliases]);
  const sender = { name: message.fromName, address: message.from };
  const senderName = (isExpanded ? getDisplayName : getFirstName)(sender);
  const recipientNames = [...message.to, ...message.cc].map(recipient =>
    ownAddresses.includes(recipient.address) ? t('thread.me') : getFirstName(recipient),
  );
  const recipients = recipientNames.length
    ? t('thread.recipients', { names: recipientNames.join(', ') })
    : '';

  return (
    <Container aria-expanded={isExpanded} onPress={() => onPress()}>
      <Avatar
        name={getDisplayName(sender)}
        size={28}
        tone={message.isOutgoing ? 'primary' : undefined}
      />
      <Sender variant={isExpanded ? 'body' : 'detail'} weight="semibold" numberOfLines={1}>
        {message.isOutgoing ? t('thread.you') : senderName || t('inbox.unknownSender')}
      </Sender>
      <Detail variant="detail" color="labelSecondary" align="left" numberOfLines={1}>
        {isExpanded ? recipients : message.snippet}
      </Detail>
      <Text variant="detail" color="labelTertiary" isTabular>
        {formatListTime(message.receivedAt)}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

const Sender = styled(Text)`
  flex-shrink: 1;
  max-width: 55%;
  margin-left: 6px;
`;

const Detail = styled(Text)`
  flex: 1;
`;
