import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetInsightsQuery } from '../api/generated';
import ActionBreakdown from '../components/insights/ActionBreakdown';
import ActionRates from '../components/insights/ActionRates';
import EstimateLink from '../components/insights/EstimateLink';
import InsightsSkeleton from '../components/insights/InsightsSkeleton';
import TimeSavedCard from '../components/insights/TimeSavedCard';
import { Button, QueryView, Screen, Section, TabHeader } from '../components/ui';
import { useDateFormat } from '../hooks/useDateFormat';

interface Props {
  onOpenInbox: () => void;
  onOpenSettings: () => void;
}

export default function InsightsScreen({ onOpenInbox, onOpenSettings }: Props) {
  const { t } = useTranslation();
  const { formatWeek } = useDateFormat();
  const query = useGetInsightsQuery();
  const [pressedIndex, setPressedIndex] = useState<number>();
  const weeks = query.currentData?.weeks ?? [];
  const selectedIndex = pressedIndex ?? weeks.length - 1;
  const selectedWeek = weeks[selectedIndex];

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <TabHeader
          title={t('insights.title')}
          subtitle={selectedWeek && formatWeek(selectedWeek.weekStart)}
          onOpenSettings={onOpenSettings}
        />
      }
    >
      <QueryView query={query} skeleton={<InsightsSkeleton />}>
        {() => (
          <>
            <TimeSavedCard weeks={weeks} selectedIndex={selectedIndex} onSelect={setPressedIndex} />
            {weeks.some(week => week.minutes > 0) ? (
              <Section title={t('insights.breakdown')}>
                <ActionBreakdown totals={selectedWeek.breakdown} />
              </Section>
            ) : (
              <>
                <Button label={t('insights.firstWeek.action')} onPress={onOpenInbox} />
                <Section title={t('insights.emptyBreakdown')}>
                  <ActionRates totals={selectedWeek.breakdown} />
                </Section>
              </>
            )}
            <EstimateLink totals={selectedWeek.breakdown} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
