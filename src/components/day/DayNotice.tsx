import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import type { DayResponse } from '../../api/generated';
import { useAccounts } from '../../hooks/useAccounts';
import { Banner } from '../ui';

interface Props {
  day: DayResponse;
  hasProposals: boolean;
  onFindTime: () => void;
  onOpenAccounts: () => void;
}

/** Says why the timeline is empty or may be incomplete. */
export default function DayNotice({ day, hasProposals, onFindTime, onOpenAccounts }: Props) {
  const { t } = useTranslation();
  const inactiveAccount = useAccounts().find(account => !account.isWritable);

  if (!day.isSynced) {
    return <Banner tone="neutral" icon={CalendarOff} message={t('day.notices.notSynced')} />;
  }
  if (inactiveAccount) {
    return (
      <Banner
        message={t('day.notices.accountInactive', { label: inactiveAccount.label })}
        action={{ label: t('day.notices.checkAccount'), onPress: onOpenAccounts }}
      />
    );
  }
  if (hasProposals || day.events.length > 0 || day.allDayEvents.length > 0) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon={CalendarCheck}
      message={t('day.notices.empty')}
      action={{ label: t('day.notices.plan'), onPress: onFindTime }}
    />
  );
}
