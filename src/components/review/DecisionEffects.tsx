import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { isAutoSendReply } from '../../utils/draftApproval';
import { getDisplayName } from '../../utils/participant';
import { getPrimaryAction, type PendingCard } from '../../utils/reviewCards';
import ProposalSummary from '../proposals/ProposalSummary';
import { Column, Text, TileRow } from '../ui';

const PREPARATION_TILES = {
  completeReply: { icon: Pencil, tone: 'warning' },
  writeNudge: { icon: Sparkles, tone: 'primary' },
} as const;

interface Props {
  card: PendingCard;
}

export default function DecisionEffects({ card }: Props) {
  const { t } = useTranslation();
  const primaryAction = getPrimaryAction(card);

  return (
    <Column $gap="md">
      <Label role="heading" variant="caption" color="labelTertiary">
        {t('review.effects.title')}
      </Label>
      {primaryAction === 'approve' ? (
        <ApprovalEffects card={card} />
      ) : (
        <TileRow
          {...PREPARATION_TILES[primaryAction]}
          title={t(`review.effects.${primaryAction}.title`)}
          detail={t(`review.effects.${primaryAction}.detail`)}
        />
      )}
    </Column>
  );
}

function ApprovalEffects({ card }: Props) {
  const { t } = useTranslation();
  const { thread, proposal, reply } = card;
  // A reply that was typed offline has no sender until the server has it.
  const address = thread?.draft?.fromAddress;
  const hasUndo = proposal || !(thread && reply && isAutoSendReply(thread, reply));

  return (
    <>
      {proposal && <ProposalSummary proposal={proposal} />}
      {proposal && proposal.attendees.length > 0 && (
        <TileRow
          icon={Users}
          tone="info"
          title={t(proposal.type === 'move' ? 'review.effects.notify' : 'review.effects.invite')}
          detail={proposal.attendees.map(getDisplayName).join(', ')}
        />
      )}
      {reply && (
        <TileRow
          icon={Send}
          tone="primary"
          title={t(card.followUp ? 'review.effects.sendNudge' : 'review.effects.sendReply')}
          detail={
            address &&
            t(hasUndo ? 'review.effects.from' : 'review.effects.fromWithoutUndo', { address })
          }
        />
      )}
    </>
  );
}

const Label = styled(Text)`
  letter-spacing: 0.4px;
  text-transform: uppercase;
`;
