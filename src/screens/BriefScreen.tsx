import { useTranslation } from 'react-i18next';
import type { BriefResponse } from '../api/generated';
import BriefAlertPrompt from '../components/brief/BriefAlertPrompt';
import BriefSections, { type BriefItemCallbacks } from '../components/brief/BriefSections';
import BriefSummary from '../components/brief/BriefSummary';
import PendingBrief from '../components/brief/PendingBrief';
import { QueryView, Screen, SkeletonRows, SkeletonShape, TabHeader } from '../components/ui';
import { useBrief } from '../hooks/useBrief';
import { useDateFormat } from '../hooks/useDateFormat';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { radius } from '../theme';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

const SKELETON = (
  <>
    <SkeletonShape height={148} borderRadius={radius.card} />
    <SkeletonRows rowCount={3} />
    <SkeletonRows rowCount={2} />
  </>
);

interface Props extends BriefItemCallbacks {
  isFocused: boolean;
  onOpenReview: () => void;
  onOpenSettings: () => void;
}

function getDayPeriod(hour: number) {
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

export default function BriefScreen({
  isFocused,
  onOpenReview,
  onOpenSettings,
  ...itemCallbacks
}: Props) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime, getZonedDate } = useDateFormat();
  const { permission } = useNotificationPermission();
  const { query, now, isGenerating, generateBrief } = useBrief(isFocused);

  function getSubtitle(brief: BriefResponse | undefined) {
    const date = formatLongDate(brief?.date ?? now);
    return brief?.generatedAt
      ? t('brief.subtitle', { date, time: formatTime(brief.generatedAt) })
      : date;
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <TabHeader
          title={t(`brief.greeting.${getDayPeriod(getZonedDate(now).getHours())}`)}
          subtitle={getSubtitle(query.currentData)}
          onOpenSettings={onOpenSettings}
        />
      }
    >
      <QueryView query={query} skeleton={SKELETON}>
        {brief =>
          brief.status === 'ready' ? (
            <>
              <BriefSummary
                brief={brief}
                isUpdating={isGenerating}
                onUpdate={generateBrief}
                onOpenReview={onOpenReview}
              />
              {permission === 'undetermined' && <BriefAlertPrompt />}
              <BriefSections brief={brief} {...itemCallbacks} />
              {permission === 'denied' && <BriefAlertPrompt />}
            </>
          ) : (
            <>
              <PendingBrief brief={brief} isCreating={isGenerating} onCreate={generateBrief} />
              <BriefAlertPrompt />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
