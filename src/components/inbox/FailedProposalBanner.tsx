import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Inbox } from '../../hooks/useInbox';
import { useProposalViews } from '../../hooks/useProposalViews';
import { Banner } from '../ui';

interface Props {
  inbox: Inbox;
  onOpenProposal: (date: string, proposalId: string) => void;
}

/** The server writes to the calendar after Undo has expired, when the app may be closed. */
export default function FailedProposalBanner({ inbox: { summaryQuery }, onOpenProposal }: Props) {
  const { t } = useTranslation();
  const { getLocalDate } = useDateFormat();
  const views = useProposalViews(summaryQuery.data?.failedProposals ?? [], summaryQuery);
  const proposal = views.find(({ acceptance }) => !acceptance)?.proposal;

  if (!proposal) {
    return null;
  }
  const messageKey = proposal.type === 'move' ? 'failedMove' : 'failedBooking';
  return (
    <Banner
      message={t(`inbox.banners.${messageKey}`, { title: proposal.title })}
      action={{
        label: t('inbox.banners.openProposal'),
        onPress: () => onOpenProposal(getLocalDate(proposal.newStart), proposal.id),
      }}
    />
  );
}
