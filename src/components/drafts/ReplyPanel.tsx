import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useReplyEditor } from '../../hooks/useReplyEditor';
import type { OpenThreadView } from '../../hooks/useThread';
import { getColor, radius } from '../../theme';
import { Banner, Separator } from '../ui';
import ReplyBody from './ReplyBody';
import ReplyNotice from './ReplyNotice';
import ReplyPrompt from './ReplyPrompt';
import ReplyRecipients from './ReplyRecipients';
import ReplyToolbar from './ReplyToolbar';

interface Props {
  view: OpenThreadView;
  isInitiallyEditing: boolean;
  onSent: () => void;
}

export default function ReplyPanel({ view, isInitiallyEditing, onSent }: Props) {
  const { t } = useTranslation();
  const editor = useReplyEditor(view);
  const [isEditing, setIsEditing] = useState(isInitiallyEditing);
  const { thread } = view;
  const { reply, content, saveReply } = editor;
  const isSubmitted = reply.status === 'queued' || reply.status === 'sending';
  const isLocked = isSubmitted || thread.isReadOnly;
  const isEmpty = !content?.body && !isEditing && !editor.isGenerating;
  const readOnlyBanner = thread.isReadOnly && (
    <Banner tone="neutral" icon={Lock} message={t('thread.readOnly')} />
  );

  if (!content || (isEmpty && isLocked)) {
    return readOnlyBanner;
  }
  if (isEmpty) {
    return (
      <Frame>
        <ReplyPrompt
          isGenerating={reply.status === 'generating'}
          isUnavailable={reply.status === 'unavailable' || editor.isUnavailable}
          onGenerate={editor.generateReply}
          onWrite={() => setIsEditing(true)}
        />
      </Frame>
    );
  }
  return (
    <>
      {readOnlyBanner || <ReplyNotice reply={reply} onCancel={editor.cancelSend} />}
      <Frame>
        <ReplyRecipients
          thread={thread}
          content={content}
          isLocked={isLocked || editor.isGenerating}
          onChange={recipients => saveReply({ ...content, ...recipients })}
        />
        <Separator />
        <ReplyBody
          body={content.body}
          isEditing={isEditing && !isLocked}
          isGenerating={editor.isGenerating}
          onChange={body => saveReply({ ...content, body })}
          onEdit={isLocked ? undefined : () => setIsEditing(true)}
        />
        {!isLocked && (
          <ReplyToolbar
            thread={thread}
            editor={editor}
            content={content}
            isEditing={isEditing}
            onEditingChange={setIsEditing}
            onSent={onSent}
          />
        )}
      </Frame>
    </>
  );
}

const Frame = styled.View`
  overflow: hidden;
  margin: 0 -4px -4px;
  border: 1px solid ${getColor('separator')};
  border-radius: ${radius.editor}px;
  background-color: ${getColor('card')};
`;
