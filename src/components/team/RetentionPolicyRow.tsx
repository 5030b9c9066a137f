import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLazyGetRetentionPreviewQuery, type PurgePreviewResponse } from '../../api/generated';
import { useUpdateTeamPoliciesMutation } from '../../api/team';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToast } from '../../hooks/useToast';
import { formatRetention } from '../../utils/duration';
import { formatPurgedRecords } from '../../utils/purgeSummary';
import { AsyncConfirmDialog, ChoiceSheet, ListRow } from '../ui';

const RETENTION_OPTIONS_DAYS = [7, 30, 90, 180, 365, 730, 1_825];

interface ShorterRetention {
  days: number;
  purge: PurgePreviewResponse;
}

interface Props {
  retentionDays: number;
}

export default function RetentionPolicyRow({ retentionDays }: Props) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormat();
  const { showError } = useToast();
  const [updatePolicies] = useUpdateTeamPoliciesMutation();
  const [fetchPurgePreview, { isFetching }] = useLazyGetRetentionPreviewQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState<ShorterRetention | null>(null);

  function saveRetention(days: number): Promise<unknown> {
    return updatePolicies({ updatePoliciesRequest: { retentionDays: days } }).unwrap();
  }

  async function selectRetention(days: number): Promise<void> {
    if (days > retentionDays) {
      await saveRetention(days);
    } else if (days < retentionDays) {
      setUnconfirmed({ days, purge: await fetchPurgePreview({ retentionDays: days }).unwrap() });
    }
  }

  function describePurge(purge: PurgePreviewResponse): string {
    const records = formatPurgedRecords(purge);
    return [
      t('team.policies.shortenMessage', { date: formatDayMonth(purge.cutoff) }),
      records ? t('team.policies.ownPurge', { records }) : t('team.policies.noOwnPurge'),
    ].join('\n\n');
  }

  return (
    <>
      <ListRow
        icon={Timer}
        title={t('settings.retention.title')}
        value={formatRetention(retentionDays)}
        isDisabled={isFetching}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('settings.retention.title')}
          options={RETENTION_OPTIONS_DAYS.map(value => ({
            value,
            label: formatRetention(value),
          }))}
          value={retentionDays}
          onChange={days => selectRetention(days).catch(showError)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {unconfirmed && (
        <AsyncConfirmDialog
          title={t('team.policies.shortenTitle', { period: formatRetention(unconfirmed.days) })}
          message={describePurge(unconfirmed.purge)}
          confirmLabel={t('team.policies.shortenConfirm')}
          isDestructive
          onConfirm={() => saveRetention(unconfirmed.days)}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </>
  );
}
