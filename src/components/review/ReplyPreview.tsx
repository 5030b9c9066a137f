import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Participant } from '../../api/generated';
import type { DraftContent } from '../../store/queue/draftActions';
import { spacing } from '../../theme';
import { getFirstName } from '../../utils/participant';
import DraftText from '../drafts/DraftText';
import { Card, Column, Row, Text } from '../ui';

interface Props {
  reply: DraftContent;
  isNudge: boolean;
}

function formatAddresses(participants: Participant[]): string {
  return participants.map(({ address }) => address).join(', ');
}

export default function ReplyPreview({ reply, isNudge }: Props) {
  const { t } = useTranslation();
  const names = reply.to.map(getFirstName).join(', ');

  return (
    <Card $color="inset" $gap="sm">
      <Column>
        <Heading $wrap>
          <Text variant="detail" weight="semibold" color="primary">
            {t(isNudge ? 'review.nudgeTo' : 'review.replyTo', { names })}
          </Text>
          <Addresses variant="detail" color="labelSecondary">
            {formatAddresses(reply.to)}
          </Addresses>
        </Heading>
        {reply.cc.length > 0 && (
          <Text variant="detail" color="labelSecondary">
            {t('review.cc', { addresses: formatAddresses(reply.cc) })}
          </Text>
        )}
      </Column>
      <DraftText body={reply.body} />
    </Card>
  );
}

const Addresses = styled(Text)`
  max-width: 100%;
`;

const Heading = styled(Row)`
  column-gap: ${spacing.sm}px;
`;
