import { useTranslation } from 'react-i18next';
import { useGetDraftUsageQuery } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Card, ProgressBar, Row, Text } from '../ui';

/** Renders nothing on a tier with unlimited drafts. */
export default function DraftUsageCard() {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormat();
  const { data: usage } = useGetDraftUsageQuery();

  if (!usage?.limit) {
    return null;
  }
  // Drafts from before a downgrade can exceed the limit.
  const usedCount = Math.min(usage.usedCount, usage.limit);

  return (
    <Card $gap="sm">
      <Row $gap="sm" $justify="space-between" $wrap>
        <Text weight="semibold">{t('billing.subscription.drafts')}</Text>
        <Text color="labelSecondary" isTabular>
          {t('billing.subscription.draftUsage', { usedCount, limit: usage.limit })}
        </Text>
      </Row>
      <ProgressBar label={t('billing.subscription.drafts')} progress={usedCount / usage.limit} />
      <Text variant="detail" color="labelSecondary">
        {t('billing.subscription.draftReset', { date: formatDayMonth(usage.resetsAt) })}
      </Text>
    </Card>
  );
}
