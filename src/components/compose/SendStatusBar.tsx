import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useSavedDraftActions } from '../../hooks/useSavedDraftActions';
import type { SavedDraft, SendStatus } from '../../utils/savedDrafts';
import { Button, Chip, Row, Separator, Text } from '../ui';
import DiscardDraftDialog from './DiscardDraftDialog';

const STATUS_CHIPS = {
  queued: { icon: Clock, tone: 'warning' },
  sending: { icon: Send, tone: 'primary' },
  failed: { icon: CircleAlert, tone: 'error' },
  held: { icon: CirclePause, tone: 'warning' },
  unknown: { icon: CircleAlert, tone: 'warning' },
} as const;

interface Props {
  draft: SavedDraft;
  status: SendStatus;
}

export default function SendStatusBar({ draft, status }: Props) {
  const { t } = useTranslation();
  // A reply is resolved in its thread, where the user sees any new mail and its proposal.
  const hasActions = draft.content.threadId === null;

  return (
    <>
      <Separator />
      <Row $gap="sm" $justify="flex-end" $wrap>
        <Chip {...STATUS_CHIPS[status]} label={t(`compose.drafts.statuses.${status}`)} />
        <Reason variant="detail" color="labelSecondary" $fillsLine={Boolean(draft.unsentReason)}>
          {draft.unsentReason}
        </Reason>
        {hasActions && <SendActions draft={draft} status={status} />}
      </Row>
    </>
  );
}

function SendActions({ draft, status }: Props) {
  const { t } = useTranslation();
  const { retrySend, cancelSend, discardDraft } = useSavedDraftActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { content, sendActionId } = draft;

  if (status === 'sending') {
    return null;
  }
  if (status === 'queued' && sendActionId) {
    return (
      <Button
        label={t('compose.drafts.cancelSend')}
        variant="neutral"
        size="small"
        onPress={() => cancelSend(content, sendActionId)}
      />
    );
  }
  return (
    <Row $gap="sm" $wrap>
      <Button
        label={t('common.discard')}
        variant="neutral"
        size="small"
        onPress={() => setIsConfirmingDiscard(true)}
      />
      {status !== 'unknown' && (
        <Button
          label={t(
            status === 'held' || draft.replacementId ? 'compose.sendAnyway' : 'common.retry',
          )}
          variant="tinted"
          size="small"
          onPress={() => retrySend(draft)}
        />
      )}
      {isConfirmingDiscard && (
        <DiscardDraftDialog
          onDiscard={() => discardDraft(content)}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Row>
  );
}

const Reason = styled(Text)<{ $fillsLine: boolean }>`
  flex: 1 0 ${({ $fillsLine }) => ($fillsLine ? 30 : 0)}%;
`;
