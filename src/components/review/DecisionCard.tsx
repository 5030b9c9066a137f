import styled from 'styled-components/native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { radius, spacing } from '../../theme';
import { type PendingCard } from '../../utils/reviewCards';
import { Card } from '../ui';
import DecisionEffects from './DecisionEffects';
import MailRequest from './MailRequest';
import ProposalRequest from './ProposalRequest';
import ReplyPreview from './ReplyPreview';

interface Props {
  card: PendingCard;
}

export default function DecisionCard({ card }: Props) {
  const { thread, proposal, followUp, requestText, reply } = card;
  const isShort = useIsShortWindow();

  return (
    <Container $gap={isShort ? 'md' : 'lg'} $padding={isShort ? spacing.lg : spacing.xl}>
      {thread && <MailRequest thread={thread} text={requestText} followUp={followUp} />}
      {!thread && proposal && <ProposalRequest proposal={proposal} />}
      {reply && <ReplyPreview reply={reply} isNudge={followUp !== null} />}
      <DecisionEffects card={card} />
    </Container>
  );
}

const Container = styled(Card)<{ $padding: number }>`
  padding: ${({ $padding }) => $padding}px;
  border-radius: ${radius.editor}px;
`;
