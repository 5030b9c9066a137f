import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ReviewCard } from '../../api/generated';
import type { Tone } from '../../theme';
import { getDisplayName } from '../../utils/participant';
import { getPrimaryAction, getReply } from '../../utils/reviewCards';
import ProposalSummary from '../proposals/ProposalSummary';
import { Column, IconTile, Row, Text, type IconComponent } from '../ui';

const PREPARATION_TILES = {
  completeReply: { icon: Pencil, tone: 'warning' },
  writeNudge: { icon: Sparkles, tone: 'primary' },
} as const;

interface Props {
  card: ReviewCard;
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
        <Effect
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
  const { proposal } = card;
  const reply = getReply(card);
  const hasUndo = proposal !== null || card.thread?.approvalMode !== 'auto_send';

  return (
    <>
      {proposal && <ProposalSummary proposal={proposal} />}
      {proposal && proposal.attendees.length > 0 && (
        <Effect
          icon={Users}
          tone="info"
          title={t(proposal.type === 'move' ? 'review.effects.notify' : 'review.effects.invite')}
          detail={proposal.attendees.map(getDisplayName).join(', ')}
        />
      )}
      {reply && (
        <Effect
          icon={Send}
          tone="primary"
          title={t(card.followUp ? 'review.effects.sendNudge' : 'review.effects.sendReply')}
          detail={t(hasUndo ? 'review.effects.from' : 'review.effects.fromWithoutUndo', {
            address: reply.fromAddress,
          })}
        />
      )}
    </>
  );
}

interface EffectProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  detail: string;
}

function Effect({ icon, tone, title, detail }: EffectProps) {
  return (
    <Row $gap="md">
      <IconTile icon={icon} tone={tone} size={36} />
      <Column $fill>
        <Text weight="semibold">{title}</Text>
        <Text variant="detail" color="labelSecondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

const Label = styled(Text)`
  letter-spacing: 0.4px;
  text-transform: uppercase;
`;
