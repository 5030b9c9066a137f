import { useTranslation } from 'react-i18next';
import type { Priority, ThreadRow } from '../../api/generated';
import type { Tone } from '../../theme';
import { Chip } from '../ui';

const PRIORITY_TONES: Record<Priority, Tone> = { high: 'error', normal: 'info', low: 'neutral' };

interface Props {
  thread: Pick<ThreadRow, 'priority' | 'rankingStatus'>;
}

export default function PriorityChip({ thread: { priority, rankingStatus } }: Props) {
  const { t } = useTranslation();

  if (rankingStatus === 'off') {
    return null;
  }
  if (rankingStatus !== 'ranked') {
    return <Chip label={t(`inbox.ranking.${rankingStatus}`)} />;
  }
  return <Chip label={t(`inbox.priority.${priority}`)} tone={PRIORITY_TONES[priority]} />;
}
