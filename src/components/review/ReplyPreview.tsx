import { useTranslation } from 'react-i18next';
import type { DraftResponse, Participant } from '../../api/generated';
import { getFirstName } from '../../utils/participant';
import DraftText from '../drafts/DraftText';
import { Card, Column, Text } from '../ui';

interface Props {
  reply: DraftResponse;
}

function formatAddresses(participants: Participant[]): string {
  return participants.map(({ address }) => address).join(', ');
}

export default function ReplyPreview({ reply }: Props) {
  const { t } = useTranslation();
  const names = reply.to.map(getFirstName).join(', ');

  return (
    <Card $color="inset" $gap="sm">
      <Column>
        <Text variant="detail" color="labelSecondary">
          <Text variant="detail" weight="semibold" color="primary">
            {t(reply.kind === 'follow_up' ? 'review.nudgeTo' : 'review.replyTo', { names })}
          </Text>
          {` · ${formatAddresses(reply.to)}`}
        </Text>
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
