import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ThreadRow } from '../../api/generated';
import { getColor, radius, spacing } from '../../theme';
import { getReplyProposal } from '../../utils/draftApproval';
import type { ReplyState } from '../../utils/replyState';
import { joinNames } from '../../utils/threadText';
import { collapseWhitespace } from '../../utils/whitespace';
import DraftText from '../drafts/DraftText';
import ProposalTimes from '../proposals/ProposalTimes';
import { Column, Text } from '../ui';

const EXCERPT_LINE_COUNT = 2;

interface Props {
  thread: ThreadRow;
  reply: ReplyState;
  indent: number;
}

/** What the row's button will do. A reply that one tap sends is never truncated. */
export default function RowPreview({
  thread,
  reply: { status, content, approvalMode },
  indent,
}: Props) {
  const { t } = useTranslation();
  const proposal = getReplyProposal(thread);
  const body = collapseWhitespace(content?.body ?? '');
  const isSentInOneTap = approvalMode === 'one_tap' || approvalMode === 'auto_send';

  if (thread.isReadOnly || (!proposal && body === '' && status !== 'generating')) {
    return null;
  }
  return (
    <Inset $gap="xs" style={{ marginLeft: indent }}>
      {proposal && <ProposalTimes proposal={proposal} />}
      {status === 'generating' && (
        <Text variant="detail" color="labelSecondary">
          {t('thread.editor.generating')}
        </Text>
      )}
      {content && body !== '' && (
        <DraftText
          body={body}
          variant="detail"
          numberOfLines={isSentInOneTap ? undefined : EXCERPT_LINE_COUNT}
          prefix={
            <Text variant="detail" weight="semibold" color="primary">
              {t('inbox.toRecipients', { names: joinNames([...content.to, ...content.cc]) })}
              {'  '}
            </Text>
          }
        />
      )}
    </Inset>
  );
}

const Inset = styled(Column)`
  padding: ${spacing.sm}px 10px;
  border-radius: ${radius.tile}px;
  background-color: ${getColor('inset')};
`;
