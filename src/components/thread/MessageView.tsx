import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { MessageResponse } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme';
import Envelope from '../drafts/Envelope';
import { Banner, Card, Column, ErrorBoundary, Row, Separator, Text } from '../ui';
import AttachmentChip from './AttachmentChip';
import MessageBody from './MessageBody';
import MessageHeading from './MessageHeading';

const NEXT_LAYOUTS = { collapsed: 'expanded', expanded: 'detailed', detailed: 'expanded' } as const;

type Layout = keyof typeof NEXT_LAYOUTS;

interface Props {
  message: MessageResponse;
  isInitiallyExpanded: boolean;
}

/** Tapping the heading expands the message, and from then on toggles its addresses and date. */
function MessageView({ message, isInitiallyExpanded }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const [layout, setLayout] = useState<Layout>(isInitiallyExpanded ? 'expanded' : 'collapsed');
  const isExpanded = layout !== 'collapsed';
  const attachments = message.attachments.filter(({ isInline }) => !isInline || !message.html);

  function renderFallback(retry: () => void) {
    const action = { label: t('common.retry'), onPress: retry };
    return <Banner message={t('thread.renderFailed')} action={action} />;
  }

  return (
    <>
      <InsetSeparator />
      <MessageHeading
        message={message}
        isExpanded={isExpanded}
        onPress={() => setLayout(NEXT_LAYOUTS[layout])}
      />
      {isExpanded && (
        <Content $gap="md">
          {layout === 'detailed' && (
            <Details $color="inset" $gap="xs">
              <Envelope fromAddress={message.from} to={message.to} cc={message.cc} />
              <Text variant="detail" color="labelTertiary">
                {formatDateTime(message.receivedAt)}
              </Text>
            </Details>
          )}
          <ErrorBoundary renderFallback={renderFallback}>
            <MessageBody message={message} />
          </ErrorBoundary>
          {attachments.length > 0 && (
            <Row $gap="sm" $wrap>
              {attachments.map(attachment => (
                <AttachmentChip
                  key={attachment.index}
                  messageId={message.id}
                  attachment={attachment}
                />
              ))}
            </Row>
          )}
        </Content>
      )}
    </>
  );
}

export default memo(MessageView);

const InsetSeparator = styled(Separator)`
  margin-left: ${spacing.lg}px;
`;

const Content = styled(Column)`
  padding: 0 ${spacing.lg}px 14px;
`;

const Details = styled(Card)`
  padding: ${spacing.md}px;
`;
