import { minutesInHour } from 'date-fns/constants';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../hooks/useAccounts';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Inbox } from '../../hooks/useInbox';
import { useNow } from '../../hooks/useNow';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { IconButton, TabHeader } from '../ui';

interface Props {
  inbox: Inbox;
  onOpen: (destination: 'Search' | 'Compose' | 'Agents' | 'Settings') => void;
}

function useInboxStatus({ threads, query, counts, isImporting }: Inbox): string | undefined {
  const { t } = useTranslation();
  const now = useNow();
  const { formatListTime } = useDateFormat();
  const isOffline = useAppSelector(selectIsOffline);
  const areAccountsSyncing = useAccounts().every(account => account.isWritable);
  const updatedAt = query.fulfilledTimeStamp;
  const count = counts?.needsYouCount;

  if (isOffline || query.isError) {
    if (!updatedAt) {
      return undefined;
    }
    const ageInMinutes = Math.max(0, differenceInMinutes(now, updatedAt));
    return ageInMinutes < minutesInHour
      ? t('inbox.status.updatedMinutesAgo', { count: ageInMinutes })
      : t('inbox.status.updatedAt', { time: formatListTime(updatedAt) });
  }
  if (!threads || isImporting || count === undefined) {
    return t('inbox.status.sorting');
  }
  if (count > 0 && threads.length > 0) {
    return t('inbox.status.needsYou', { count });
  }
  return areAccountsSyncing ? t('inbox.status.upToDate') : undefined;
}

function HeaderContent({ status, onOpen }: Pick<Props, 'onOpen'> & { status?: string }) {
  const { t } = useTranslation();

  return (
    <TabHeader
      title={t('inbox.title')}
      subtitle={status}
      actions={
        <>
          <IconButton icon={Search} label={t('inbox.search')} onPress={() => onOpen('Search')} />
          <IconButton
            icon={SquarePen}
            label={t('inbox.compose')}
            onPress={() => onOpen('Compose')}
          />
          <IconButton icon={Sparkles} label={t('inbox.agents')} onPress={() => onOpen('Agents')} />
        </>
      }
      onOpenSettings={() => onOpen('Settings')}
    />
  );
}

const MemoizedContent = memo(HeaderContent);

export default function InboxHeader({ inbox, onOpen }: Props) {
  return <MemoizedContent status={useInboxStatus(inbox)} onOpen={onOpen} />;
}
