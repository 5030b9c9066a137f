import FailedProposalBanner from '../components/inbox/FailedProposalBanner';
import InboxBanners from '../components/inbox/InboxBanners';
import InboxHeader from '../components/inbox/InboxHeader';
import InboxList from '../components/inbox/InboxList';
import InboxPlaceholder from '../components/inbox/InboxPlaceholder';
import InboxShortcuts from '../components/inbox/InboxShortcuts';
import InboxToolbar from '../components/inbox/InboxToolbar';
import RowOverlayView from '../components/inbox/RowOverlayView';
import ProposalCard from '../components/proposals/ProposalCard';
import { Column, Screen } from '../components/ui';
import { useInbox } from '../hooks/useInbox';
import { useInboxList } from '../hooks/useInboxList';
import { useOfflineThreads } from '../hooks/useOfflineThreads';
import { useProposalViews } from '../hooks/useProposalViews';
import { useRowCommands, type OpenThread } from '../hooks/useRowCommands';

export type HomeDestination =
  | 'Accounts'
  | 'Agents'
  | 'Compose'
  | 'Day'
  | 'Review'
  | 'SavedDrafts'
  | 'Search'
  | 'Settings'
  | 'Snoozed';

interface Props {
  onOpen: (destination: HomeDestination) => void;
  onOpenProposal: (date: string, proposalId: string) => void;
  /** Must keep its identity, or every row renders again. */
  onOpenThread: OpenThread;
}

export default function HomeScreen({ onOpen, onOpenProposal, onOpenThread }: Props) {
  const inbox = useInbox();
  const list = useInboxList(inbox);
  const { overlay, runCommand, closeOverlay } = useRowCommands(onOpenThread);
  const summary = inbox.summaryQuery.data;
  const conflicts = useProposalViews(summary?.conflictProposals ?? [], inbox.summaryQuery);
  useOfflineThreads();

  const listHeader = (
    <Column $gap="md">
      <InboxBanners inbox={inbox} onOpen={onOpen} />
      <FailedProposalBanner inbox={inbox} onOpenProposal={onOpenProposal} />
      <InboxToolbar inbox={inbox} onOpenReview={() => onOpen('Review')} />
      {conflicts.map(view => (
        <ProposalCard key={view.proposal.id} view={view} />
      ))}
      {inbox.counts && (
        <InboxShortcuts
          counts={inbox.counts}
          onShowOlder={list.scrollToOlder}
          onOpenSnoozed={() => onOpen('Snoozed')}
        />
      )}
      {/* An empty last child adds the gap above the list only when something precedes it. */}
      <Column />
    </Column>
  );

  return (
    <Screen isScrollable={false} header={<InboxHeader inbox={inbox} onOpen={onOpen} />}>
      <InboxList
        inbox={inbox}
        list={list}
        header={listHeader}
        placeholder={<InboxPlaceholder inbox={inbox} onOpenDay={() => onOpen('Day')} />}
        onCommand={runCommand}
      />
      {overlay && (
        <RowOverlayView
          overlay={overlay}
          onEdit={() => onOpenThread({ threadId: overlay.thread.threadId, isEditing: true })}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
