import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { InvitationEffectResponse } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatPurgedRecords } from '../../utils/purgeSummary';
import { Banner } from '../ui';

interface Props {
  effect: InvitationEffectResponse;
}

export default function InvitationEffects({ effect }: Props) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormat();
  const records = formatPurgedRecords(effect.purge);
  const warnings: string[] = effect.pausedAccountAddresses.map(address =>
    t('team.invitation.pause', { address }),
  );
  if (records) {
    warnings.push(
      t('team.invitation.purge', { records, date: formatDayMonth(effect.purge.cutoff) }),
    );
  }
  if (effect.disablesAutoSend) {
    warnings.push(t('team.invitation.autoSend'));
  }

  if (warnings.length === 0) {
    return <Banner tone="primary" icon={Check} message={t('team.invitation.noEffect')} />;
  }
  return warnings.map(warning => <Banner key={warning} message={warning} />);
}
