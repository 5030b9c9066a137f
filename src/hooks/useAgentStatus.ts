import { useTranslation } from 'react-i18next';
import type { AgentKey } from '../api/agents';
import {
  useGetCommitmentSummaryQuery,
  useGetInsightsQuery,
  useGetStyleProfileQuery,
  type AgentsResponse,
  type DraftingConfig,
  type FocusConfig,
} from '../api/generated';
import { useDateFormat } from './useDateFormat';

const LATEST_MORNING_END = '13:00';
const EARLIEST_AFTERNOON_START = '12:00';

/** Builds each agent's status line. A line whose figures have not loaded reads "Settings". */
export function useAgentStatus() {
  const { t } = useTranslation();
  const { formatClockRange } = useDateFormat();
  const { data: insights } = useGetInsightsQuery();
  const { data: style } = useGetStyleProfileQuery();
  const { data: commitments } = useGetCommitmentSummaryQuery();

  function getTriageStatus(): string {
    const total = insights?.weeks
      .at(-1)
      ?.breakdown.find(({ actionType }) => actionType === 'triage');
    return total ? t('agents.triage.status', { count: total.actionCount }) : t('common.settings');
  }

  function getDraftingStatus({ autoSend }: DraftingConfig): string {
    const autoSendStatus = t(
      autoSend ? 'agents.drafting.autoSendOn' : 'agents.drafting.autoSendOff',
    );
    if (!style) {
      return autoSendStatus;
    }
    const styleStatus =
      style.sampleCount < style.minSampleCount
        ? t('agents.drafting.learning')
        : t('agents.drafting.learned', { count: style.sampleCount });
    return `${styleStatus} · ${autoSendStatus}`;
  }

  function getFollowUpStatus(): string {
    if (!commitments) {
      return t('common.settings');
    }
    const { openCount, overdueCount } = commitments;
    const openStatus = t('agents.followUp.open', { count: openCount });
    return overdueCount > 0
      ? `${openStatus} · ${t('agents.followUp.late', { count: overdueCount })}`
      : openStatus;
  }

  function getFocusPeriod({ focusStart, focusEnd }: FocusConfig): string {
    if (focusStart >= EARLIEST_AFTERNOON_START) {
      return t('agents.focusProtector.afternoons');
    }
    if (focusEnd <= LATEST_MORNING_END) {
      return t('agents.focusProtector.mornings');
    }
    return formatClockRange(focusStart, focusEnd);
  }

  function getStatus(agents: AgentsResponse, agentKey: AgentKey): string {
    if (agents[agentKey].isLocked) {
      return t('agents.locked');
    }
    switch (agentKey) {
      case 'triage':
        return getTriageStatus();
      case 'drafting':
        return getDraftingStatus(agents.drafting.config);
      case 'scheduler':
        return t('agents.scheduler.status', {
          duration: agents.scheduler.config.durationMinutes,
          count: agents.scheduler.config.bufferMinutes,
        });
      case 'followUp':
        return getFollowUpStatus();
      case 'focusProtector':
        return t('agents.focusProtector.status', {
          period: getFocusPeriod(agents.focusProtector.config),
          count: agents.focusProtector.config.weeklyGoalHours,
        });
    }
  }

  return { getStatus };
}
