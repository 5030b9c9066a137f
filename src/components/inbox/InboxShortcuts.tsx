import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generated';
import type { InboxCounts } from '../../utils/inboxCounts';
import { Row } from '../ui';
import InboxLink from './InboxLink';

interface Props {
  counts: InboxCounts;
  onShowOlder: () => void;
  onOpenSnoozed: () => void;
}

export default function InboxShortcuts({ counts, onShowOlder, onOpenSnoozed }: Props) {
  const { t } = useTranslation();
  const { olderHighPriorityCount, snoozedCount } = counts;
  // Keeps the list behind the link available offline.
  api.endpoints.listSnoozedThreads.useQuerySubscription(undefined, { skip: snoozedCount === 0 });

  if (olderHighPriorityCount === 0 && snoozedCount === 0) {
    return null;
  }
  return (
    <Row $gap="sm" $justify="space-between" $wrap>
      {olderHighPriorityCount > 0 && (
        <InboxLink
          icon={ArrowDown}
          color="error"
          label={t('inbox.olderHighPriority', { count: olderHighPriorityCount })}
          onPress={onShowOlder}
        />
      )}
      {snoozedCount > 0 && (
        <InboxLink
          icon={AlarmClock}
          color="labelSecondary"
          label={t('inbox.snoozedCount', { count: snoozedCount })}
          onPress={onOpenSnoozed}
        />
      )}
    </Row>
  );
}
