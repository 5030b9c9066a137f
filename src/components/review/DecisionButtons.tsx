import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewCard } from '../../api/generated';
import { useNudge } from '../../hooks/useNudge';
import { useReviewDecisions } from '../../hooks/useReviewDecisions';
import type { OutdatedReason, ReviewDeckState } from '../../hooks/useReviewDeck';
import { getPrimaryAction } from '../../utils/reviewCards';
import SnoozeSheet from '../snooze/SnoozeSheet';
import { Banner, Button, Row, type IconComponent } from '../ui';

interface Props {
  card: ReviewCard;
  outdatedReason?: OutdatedReason;
  onRefresh: () => void;
  onDecide: ReviewDeckState['recordOutcome'];
  onEditReply: (threadId: string) => void;
}

function renderSecondaryButton(icon: IconComponent, label: string, onPress: () => void) {
  return <Button icon={icon} label={label} variant="card" fillsRow onPress={onPress} />;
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
  const { requestNudge, pendingThreadId } = useNudge(onRefresh);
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
          isBusy={pendingThreadId !== undefined}
        />
      )}
      <Row $gap="sm" $wrap>
        {thread && renderSecondaryButton(Pencil, t('common.edit'), () => onEditReply(card.id))}
        {thread &&
          renderSecondaryButton(AlarmClock, t('review.snooze'), () => setIsSnoozeOpen(true))}
        {thread &&
          card.kind === 'draft' &&
          renderSecondaryButton(Archive, t('review.archive'), () =>
            decisions.archiveThread(thread),
          )}
        {proposal &&
          renderSecondaryButton(X, t('review.decline'), () => decisions.declineProposal(proposal))}
        {followUp &&
          renderSecondaryButton(X, t('review.dismiss'), () => decisions.dismissFollowUp(followUp))}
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
