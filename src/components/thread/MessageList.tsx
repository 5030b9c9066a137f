import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MessageResponse } from '../../api/generated';
import { Icon, ListCard, ListRow } from '../ui';
import MessageView from './MessageView';

const MAX_COLLAPSED_MESSAGES = 1;

interface Props {
  /** Oldest first. */
  messages: MessageResponse[];
}

function isProminent(message: MessageResponse, index: number, messages: MessageResponse[]) {
  return !message.isRead || index === messages.length - 1;
}

// Hiding a long history keeps the new mail on the first screen.
function countHiddenMessages(messages: MessageResponse[]): number {
  const earlierCount = messages.findIndex(isProminent);
  return earlierCount > MAX_COLLAPSED_MESSAGES ? earlierCount : 0;
}

export default function MessageList({ messages }: Props) {
  const { t } = useTranslation();
  const [hiddenCount, setHiddenCount] = useState(() => countHiddenMessages(messages));

  return (
    <ListCard>
      {hiddenCount > 0 && (
        <ListRow
          title={t('thread.earlierMessages', { count: hiddenCount })}
          titleColor="labelSecondary"
          indicator={<Icon icon={ChevronsUpDown} size={16} color="labelTertiary" />}
          onPress={() => setHiddenCount(0)}
        />
      )}
      {messages.slice(hiddenCount).map((message, index, visibleMessages) => (
        <MessageView
          key={message.id}
          message={message}
          isInitiallyExpanded={isProminent(message, index, visibleMessages)}
        />
      ))}
    </ListCard>
  );
}
