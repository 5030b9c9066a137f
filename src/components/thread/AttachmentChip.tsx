import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useCreateAttachmentLinkMutation, type Attachment } from '../../api/generated';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useToast } from '../../hooks/useToast';
import { getColor, getHitSlop, radius, spacing } from '../../theme';
import { formatFileSize } from '../../utils/fileSize';
import { Icon, Text, Touchable } from '../ui';

const HEIGHT = 32;

interface Props {
  messageId: string;
  attachment: Attachment;
}

export default function AttachmentChip({ messageId, attachment }: Props) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const openLink = useOpenLink();
  const [createLink, { isLoading }] = useCreateAttachmentLinkMutation();

  function handlePress() {
    createLink({ messageId, index: attachment.index })
      .unwrap()
      .then(({ url }) => openLink(url), showError);
  }

  return (
    <Pill
      aria-busy={isLoading}
      disabled={isLoading}
      hitSlop={getHitSlop(HEIGHT)}
      onPress={handlePress}
    >
      <Icon icon={Paperclip} size={14} />
      <Filename variant="detail" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
        {attachment.filename || t('thread.unnamedAttachment')}
      </Filename>
      <Text variant="detail" color="labelSecondary">
        {formatFileSize(attachment.sizeBytes)}
      </Text>
    </Pill>
  );
}

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: ${HEIGHT}px;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radius.full}px;
  background-color: ${getColor('fill')};
`;

const Filename = styled(Text)`
  flex-shrink: 1;
`;
