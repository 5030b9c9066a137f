import Forward from 'lucide-react-native/icons/forward';
import { useTranslation } from 'react-i18next';
import type { DraftResponse, MessageResponse } from '../../api/generated';
import AttachmentChip from '../thread/AttachmentChip';
import { Card, IconNote, Row, Text } from '../ui';

interface Props {
  original?: MessageResponse;
  serverDraft?: DraftResponse;
}

/** Shows everything that goes with a forward, including the history that the original quotes. */
export default function ForwardedMessage({ original, serverDraft }: Props) {
  const { t } = useTranslation();
  const messageId = original?.id ?? serverDraft?.sourceMessageId;
  const attachments = (original ?? serverDraft)?.attachments ?? [];
  const text = original
    ? `${original.text}\n\n${original.quotedText}`.trim()
    : serverDraft?.forwardedText;
  const title = original
    ? t('compose.forward.titleWithSender', { name: original.fromName || original.from })
    : t('compose.forward.title');

  return (
    <Card $gap="md">
      <IconNote icon={Forward} text={title} />
      {messageId && attachments.length > 0 ? (
        <Row $gap="sm" $wrap>
          {attachments.map(attachment => (
            <AttachmentChip key={attachment.index} messageId={messageId} attachment={attachment} />
          ))}
        </Row>
      ) : null}
      <Text variant="detail" color="labelSecondary">
        {text ?? t('compose.forward.notLoaded')}
      </Text>
    </Card>
  );
}
