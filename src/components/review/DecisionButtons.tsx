import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNudge } from '../../hooks/useNudge';
import { useReviewDecisions } from '../../hooks/useReviewDecisions';
import type { OutdatedReason, ReviewDeckState } from '../../hooks/useReviewDeck';
import { getPrimaryAction, type PendingCard } from '../../utils/reviewCards';
import SnoozeSheet from '../snooze/SnoozeSheet';
import { Banner, Button, Row, type Action, type IconComponent } from '../ui';

interface Props {
  card: PendingCard;
  outdatedReason?: OutdatedReason;
  onRefresh: () => void;
  onDecide: ReviewDeckState['recordOutcome'];
  onEditReply: (threadId: string) => void;
}

export default function DecisionButtons({
  card,
  outdatedReason,
  onRefresh,
  onDecide,
  onEditReply,
}: Props) {
  const { t } = useTranslation();
  const [isSnoozeOpen, setIsSnoozeOpen] = useState(false);
  const decisions = useReviewDecisions(card, onDecide);
  const { requestNudge, isLoading } = useNudge(onRefresh);
  const { thread, proposal, followUp } = card;

  const primaryAction = getPrimaryAction(card);
  const primaryButtons = {
    approve: { icon: Check, onPress: decisions.approveCard },
    completeReply: { icon: Pencil, onPress: () => onEditReply(card.id) },
    writeNudge: { icon: Sparkles, onPress: () => requestNudge(card.id) },
  };

  return (
    <>
      {outdatedReason ? (
        <>
          <Banner message={t(`review.outdated.${outdatedReason}.message`)} />
          <Button
            label={t(`review.outdated.${outdatedReason}.action`)}
            variant="inverse"
            size="large"
            onPress={onRefresh}
          />
        </>
      ) : (
        <Button
          {...primaryButtons[primaryAction]}
          label={t(`review.${primaryAction}`)}
          size="large"
          isBusy={isLoading}
        />
      )}
      <Row $gap="sm" $wrap>
        {thread && (
          <>
            <SecondaryButton
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => onEditReply(card.id)}
            />
            <SecondaryButton
              icon={AlarmClock}
              label={t('review.snooze')}
              onPress={() => setIsSnoozeOpen(true)}
            />
          </>
        )}
        {thread && card.kind === 'draft' && (
          <SecondaryButton
            icon={Archive}
            label={t('review.archive')}
            onPress={() => decisions.archiveThread(thread)}
          />
        )}
        {proposal && (
          <SecondaryButton
            icon={X}
            label={t('review.decline')}
            onPress={() => decisions.declineProposal(proposal)}
          />
        )}
        {followUp && (
          <SecondaryButton
            icon={X}
            label={t('review.dismiss')}
            onPress={() => decisions.dismissFollowUp(followUp)}
          />
        )}
      </Row>
      {isSnoozeOpen && thread && (
        <SnoozeSheet
          onSnooze={until => decisions.snoozeThread(thread, until)}
          onClose={() => setIsSnoozeOpen(false)}
        />
      )}
    </>
  );
}

function SecondaryButton({ icon, ...action }: Action & { icon: IconComponent }) {
  const isNarrow = useIsNarrowWindow();

  return <Button {...action} icon={isNarrow ? undefined : icon} variant="card" fillsRow />;
}
