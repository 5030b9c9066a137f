import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegenerateDraftMutation } from '../api/generated';
import { MAX_BODY_LENGTH } from '../constants/drafts';
import { i18n } from '../i18n';
import { useAppDispatch } from '../store/hooks';
import type { DraftContent } from '../store/queue/draftActions';
import { flushDraft } from '../store/queue/flushDraft';
import { findPlaceholder } from '../utils/placeholders';
import { useAccounts } from './useAccounts';
import { useParticipantInput } from './useParticipantInput';
import { useSavedDraftActions } from './useSavedDraftActions';
import { useToast } from './useToast';
import { useUpgrade } from './useUpgrade';

export type ComposeEditorState = ReturnType<typeof useComposeEditor>;

/** A queued send reports a refusal only later, so the editor checks these rules itself. */
function findValidationError({ to, subject, body }: DraftContent, isForward: boolean) {
  if (to.length === 0) {
    return { field: 'to', message: i18n.t('errors.recipient_required') } as const;
  }
  if (!isForward && !body.trim()) {
    return { field: 'body', message: i18n.t('errors.draft_empty') } as const;
  }
  if (body.length > MAX_BODY_LENGTH) {
    return { field: 'body', message: i18n.t('compose.tooLong') } as const;
  }
  const label = findPlaceholder(`${subject}\n${body}`)?.label;
  if (label) {
    return { field: 'body', message: i18n.t('thread.editor.fillIn', { label }) } as const;
  }
  return undefined;
}

export function useComposeEditor(initialContent: DraftContent, isForward: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { retryAfterUpgrade } = useUpgrade();
  const { saveDraft } = useSavedDraftActions();
  const [regenerateDraft, { isLoading: isWriting }] = useRegenerateDraftMutation();
  const [content, setContent] = useState(initialContent);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // The user can keep typing while the server parses recipients or writes the text.
  const latestContent = useRef(content);
  const toInput = useParticipantInput(content.to, to => updateContent({ to }));
  const ccInput = useParticipantInput(content.cc, cc => updateContent({ cc }));
  const { origin } = content;
  const isAccountReadOnly = useAccounts().some(
    ({ id, isWritable }) => origin?.kind === 'new' && origin.accountId === id && !isWritable,
  );

  function updateContent(changes: Partial<DraftContent>): void {
    latestContent.current = { ...latestContent.current, ...changes };
    setContent(latestContent.current);
    saveDraft(latestContent.current);
  }

  /** Resolves to the content with the recipients that were still being typed, if it is valid. */
  async function validateContent(): Promise<DraftContent | null> {
    const [to, cc] = await Promise.all([toInput.commitText(), ccInput.commitText()]);
    const completeContent = to && cc && { ...latestContent.current, to, cc };
    setWasSubmitted(true);
    if (!completeContent || isAccountReadOnly || findValidationError(completeContent, isForward)) {
      // The field with the error may be scrolled out of view.
      showToast({ message: t('compose.invalid'), icon: 'error' });
      return null;
    }
    return completeContent;
  }

  async function generateBody(instruction: string): Promise<void> {
    const { draftId, body: previousBody } = content;
    saveDraft(content);
    await dispatch(flushDraft(draftId));
    const { body, subject } = await retryAfterUpgrade(() =>
      regenerateDraft({ draftId, regenerateDraftRequest: { instruction } }).unwrap(),
    );
    // Text typed meanwhile wins, also in a second editor that was opened after this one closed.
    if (latestContent.current.body !== previousBody || !navigation.isFocused()) {
      return;
    }
    updateContent({ body, subject: latestContent.current.subject || subject });
    if (previousBody.trim()) {
      const action = {
        label: t('common.undo'),
        onPress: () => updateContent({ body: previousBody }),
      };
      showToast({ message: t('compose.assistant.replaced'), action });
    }
  }

  return {
    content,
    toInput,
    ccInput,
    isWriting,
    validationError: wasSubmitted ? findValidationError(content, isForward) : undefined,
    updateContent,
    validateContent,
    generateBody,
  };
}
