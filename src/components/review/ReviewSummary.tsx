import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Outcome } from '../../hooks/useReviewDeck';
import { Button, EmptyState, ListCard, ListRow, Screen, StackHeader } from '../ui';
import DoubleTapGuard from './DoubleTapGuard';

const OUTCOME_ROWS = [
  { outcome: 'approved', icon: Check, tone: 'primary' },
  { outcome: 'snoozed', icon: AlarmClock, tone: 'warning' },
  { outcome: 'archived', icon: Archive, tone: 'info' },
  { outcome: 'declined', icon: CalendarX, tone: 'secondary' },
  { outcome: 'dismissed', icon: BellOff, tone: 'neutral' },
  { outcome: 'resolved', icon: CheckCheck, tone: 'primary' },
  { outcome: 'skipped', icon: SkipForward, tone: 'neutral' },
] as const;

interface Props {
  outcomes: Outcome[];
  /** Cards that were skipped, or that arrived during the pass. */
  remainingCount: number;
  onReviewRemaining: () => void;
  onClose: () => void;
}

export default function ReviewSummary({
  outcomes,
  remainingCount,
  onReviewRemaining,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const decisionCount = outcomes.filter(outcome => outcome !== 'skipped').length;
  const rows = OUTCOME_ROWS.map(row => ({
    ...row,
    count: outcomes.filter(outcome => outcome === row.outcome).length,
  })).filter(row => row.count > 0);
  const wording =
    outcomes.length > 0
      ? {
          title: t(remainingCount > 0 ? 'review.summary.partialTitle' : 'review.summary.title'),
          message: t('review.summary.message', { count: decisionCount }),
        }
      : { title: t('review.empty.title'), message: t('review.empty.message') };

  return (
    <Screen
      header={<StackHeader title={t('review.title')} onClose={onClose} />}
      footer={
        <DoubleTapGuard>
          {remainingCount > 0 && (
            <Button
              label={t('review.summary.reviewRemaining', { count: remainingCount })}
              variant="card"
              onPress={onReviewRemaining}
            />
          )}
          <Button label={t('common.done')} size="large" onPress={onClose} />
        </DoubleTapGuard>
      }
    >
      <Content>
        <EmptyState icon={CheckCheck} {...wording} />
        <ListCard>
          {rows.map(({ outcome, icon, tone, count }) => (
            <ListRow
              key={outcome}
              icon={icon}
              tone={tone}
              title={t(`review.summary.outcomes.${outcome}`)}
              value={String(count)}
            />
          ))}
        </ListCard>
      </Content>
    </Screen>
  );
}

const Content = styled.View`
  margin: auto 0;
`;
