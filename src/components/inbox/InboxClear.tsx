import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { useGetDayQuery } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import { EmptyState } from '../ui';

interface Props {
  onOpenDay: () => void;
}

export default function InboxClear({ onOpenDay }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatTime, getLocalDate } = useDateFormat();
  const { currentData: day } = useGetDayQuery({ date: getLocalDate(now) });
  const event = day?.events.find(({ title, start }) => title !== '' && new Date(start) > now);
  const message = event
    ? t('inbox.empty.messageWithEvent', { title: event.title, time: formatTime(event.start) })
    : t('inbox.empty.message');

  return (
    <EmptyState
      icon={CheckCheck}
      title={t('inbox.empty.title')}
      message={message}
      action={{ label: t('inbox.empty.openDay'), onPress: onOpenDay }}
    />
  );
}
