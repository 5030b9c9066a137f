import { useTranslation } from 'react-i18next';
import type { SubscriptionResponse, SubscriptionStatus } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Tone } from '../../theme';
import { Card, Chip, Column, Row, Separator, Text } from '../ui';
import FeatureList from './FeatureList';

const STATUS_TONES: Record<SubscriptionStatus, Tone> = {
  active: 'primary',
  trial: 'info',
  past_due: 'warning',
  cancelled: 'neutral',
  expired: 'neutral',
};

interface Props {
  subscription: SubscriptionResponse;
}

export default function PlanCard({ subscription }: Props) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormat();
  const { tier, status, period, renewsAt, accessExpiresAt } = subscription;

  function describeTerm(): string | null {
    if (tier === 'none') {
      return status === 'expired' ? t('billing.subscription.expired') : null;
    }
    if (period && renewsAt) {
      return t(`billing.subscription.renews.${period}`, { date: formatDayMonth(renewsAt) });
    }
    return (
      accessExpiresAt && t('billing.subscription.ends', { date: formatDayMonth(accessExpiresAt) })
    );
  }

  const term = describeTerm();

  return (
    <Card $gap="md">
      <Column $gap="xs">
        <Row $gap="sm" $justify="space-between">
          <Text variant="detail" weight="medium" color="labelSecondary">
            {t('billing.subscription.plan')}
          </Text>
          {tier !== 'none' && status && (
            <Chip label={t(`billing.subscription.status.${status}`)} tone={STATUS_TONES[status]} />
          )}
        </Row>
        <Text role="heading" variant="title">
          {t(`billing.tiers.${tier}`)}
        </Text>
        {term ? <Text color="labelSecondary">{term}</Text> : null}
      </Column>
      <Separator />
      <FeatureList tier={tier} />
    </Card>
  );
}
