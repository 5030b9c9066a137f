import { useTranslation } from 'react-i18next';
import { useProposalActions } from '../../hooks/useProposalActions';
import type { ProposalView } from '../../utils/proposalViews';
import ProposalCard from '../proposals/ProposalCard';
import ProposalSummary from '../proposals/ProposalSummary';
import { Button, Card } from '../ui';

interface Props {
  view: ProposalView;
  /** The editor's Send button then accepts the proposal together with the reply. */
  hasReply: boolean;
}

export default function ThreadProposal({ view, hasReply }: Props) {
  const { t } = useTranslation();
  const { declineProposal } = useProposalActions();

  if (!hasReply) {
    return <ProposalCard view={view} />;
  }
  const isUndecided = view.state === 'pending' || view.state === 'failed';
  return (
    <Card>
      <ProposalSummary
        proposal={view.proposal}
        trailing={
          isUndecided && (
            <Button
              size="small"
              variant="neutral"
              label={t('day.proposal.decline')}
              onPress={() => declineProposal(view.proposal)}
            />
          )
        }
      />
    </Card>
  );
}
