import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import type { Recipients, ThreadResponse } from '../../api/generated';
import { useAccount } from '../../hooks/useAccounts';
import type { DraftContent } from '../../store/queue/draftActions';
import { getAccountTone, MIN_TARGET_SIZE, spacing } from '../../theme';
import { getDisplayName } from '../../utils/participant';
import { Column, Dot, Icon, Row, Text, Toggle, Touchable } from '../ui';
import Envelope from './Envelope';
import ToneChip from './ToneChip';

interface Props {
  thread: ThreadResponse;
  content: DraftContent;
  isLocked: boolean;
  onChange: (recipients: Recipients) => void;
}

function countRecipients({ to, cc }: Recipients): number {
  return to.length + cc.length;
}

/** The editor's To line, which expands to From, Cc and the reply-all switch. */
export default function ReplyRecipients({ thread, content, isLocked, onChange }: Props) {
  const { t } = useTranslation();
  const account = useAccount(thread.accountId);
  const [isExpanded, setIsExpanded] = useState(false);
  const draft = thread.draft?.id === content.draftId ? thread.draft : null;
  const { fromAddress = '', replyOptions } = draft ?? thread.replyDefaults ?? {};
  const { reply, replyAll } = replyOptions ?? {};
  const [firstRecipient, ...otherRecipients] = [...content.to, ...content.cc].map(getDisplayName);

  function handleToggle() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <ToLine aria-expanded={isExpanded} onPress={handleToggle}>
        {account && <Dot $tone={getAccountTone(account.colorIndex)} />}
        <Row $fill $gap="xs">
          <Names variant="detail" color="labelSecondary" numberOfLines={1}>
            {`${t('thread.envelope.to')} `}
            <Text variant="detail" weight="semibold">
              {firstRecipient}
            </Text>
          </Names>
          {otherRecipients.length > 0 && (
            <Text variant="detail" weight="semibold">{`+${otherRecipients.length}`}</Text>
          )}
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={14} color="labelTertiary" />
        </Row>
        <ToneChip tone={draft?.tone ?? null} />
      </ToLine>
      {isExpanded && (
        <Details $gap="sm">
          <Addresses>
            <Envelope fromAddress={fromAddress} to={content.to} cc={content.cc} />
          </Addresses>
          {reply && replyAll && (
            <Row $gap="sm" $justify="space-between">
              <Text variant="detail" weight="medium">
                {t('thread.envelope.replyAll')}
              </Text>
              <Toggle
                label={t('thread.envelope.replyAll')}
                isOn={countRecipients(content) > countRecipients(reply)}
                isDisabled={isLocked}
                onChange={isOn => onChange(isOn ? replyAll : reply)}
              />
            </Row>
          )}
        </Details>
      )}
    </>
  );
}

const ToLine = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: ${spacing.xs}px ${spacing.lg}px;
`;

const Names = styled(Text)`
  flex-shrink: 1;
`;

const Details = styled(Column)`
  padding: 0 ${spacing.lg}px ${spacing.md}px;
`;

const Addresses = styled.ScrollView`
  max-height: 112px;
`;
