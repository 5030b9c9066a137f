import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import { useTranslation } from 'react-i18next';
import type { ThreadRow } from '../api/generated';
import ThreadListRow from '../components/inbox/ThreadListRow';
import {
  Button,
  DeferredRows,
  EmptyState,
  IconButton,
  ListCard,
  QueryView,
  Screen,
  StackHeader,
  Text,
} from '../components/ui';
import { useDateFormat } from '../hooks/useDateFormat';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useMailActions } from '../hooks/useMailActions';
import { useSnoozedThreads } from '../hooks/useSnoozedThreads';
import { getCorrespondentLabel } from '../utils/threadText';

interface Props {
  onBack: () => void;
  onOpenThread: (threadId: string) => void;
}

export default function SnoozedScreen({ onBack, onOpenThread }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { unsnoozeThread } = useMailActions();
  const isNarrow = useIsNarrowWindow();
  const query = useSnoozedThreads();

  function getDetail(thread: ThreadRow): string {
    const name = getCorrespondentLabel(thread);
    return thread.snoozedUntil ? `${name}\n${formatDateTime(thread.snoozedUntil)}` : name;
  }

  function renderUnsnoozeButton(thread: ThreadRow) {
    const action = { label: t('inbox.snoozed.unsnooze'), onPress: () => unsnoozeThread(thread) };
    return isNarrow ? (
      <IconButton {...action} icon={AlarmClockOff} variant="fill" />
    ) : (
      <Button {...action} size="small" variant="neutral" />
    );
  }

  function renderThreads(threads: ThreadRow[]) {
    if (threads.length === 0) {
      return (
        <EmptyState
          icon={AlarmClock}
          title={t('inbox.snoozed.emptyTitle')}
          message={t('inbox.snoozed.emptyMessage')}
          action={{ label: t('inbox.snoozed.backToInbox'), onPress: onBack }}
        />
      );
    }
    return (
      <>
        <ListCard>
          <DeferredRows>
            {threads.map(thread => (
              <ThreadListRow
                key={thread.threadId}
                thread={thread}
                detail={getDetail(thread)}
                trailing={renderUnsnoozeButton(thread)}
                onPress={() => onOpenThread(thread.threadId)}
              />
            ))}
          </DeferredRows>
        </ListCard>
        <Text variant="detail" color="labelTertiary" align="center">
          {t('inbox.snoozed.footnote')}
        </Text>
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('inbox.snoozed.title')} onBack={onBack} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{renderThreads}</QueryView>
    </Screen>
  );
}
