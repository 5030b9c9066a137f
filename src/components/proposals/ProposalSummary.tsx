import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import type { ProposalResponse } from '../../api/generated';
import { useProposalText } from '../../hooks/useProposalText';
import { TileRow } from '../ui';

const TILES = {
  book: { icon: CalendarPlus, tone: 'info' },
  move: { icon: CalendarClock, tone: 'secondary' },
  protect: { icon: ShieldCheck, tone: 'primary' },
} as const;

interface Props {
  proposal: ProposalResponse;
  /** Replaces the rationale, as the proposal's own failure does. */
  error?: string;
  trailing?: ReactNode;
}

export default function ProposalSummary({ proposal, error, trailing }: Props) {
  const { getTitle, getRationale, getFailure } = useProposalText();
  const failure = error ?? getFailure(proposal);

  return (
    <TileRow
      {...TILES[proposal.type]}
      title={getTitle(proposal)}
      detail={failure ?? getRationale(proposal)}
      detailColor={failure ? 'error' : 'labelSecondary'}
      trailing={trailing}
    />
  );
}
