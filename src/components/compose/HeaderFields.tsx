import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SUBJECT_LENGTH } from '../../constants/drafts';
import type { ComposeEditorState } from '../../hooks/useComposeEditor';
import ParticipantField from '../participants/ParticipantField';
import { Column, Field, Text, TextButton, TextField } from '../ui';
import FromField from './FromField';

interface Props {
  editor: ComposeEditorState;
  fixedFromAddress?: string;
}

export default function HeaderFields({ editor, fixedFromAddress }: Props) {
  const { t } = useTranslation();
  const { content, toInput, ccInput, validationError, updateContent } = editor;
  const [isCcShown, setIsCcShown] = useState(content.cc.length > 0);

  return (
    <Column $gap="sm">
      {content.origin?.kind === 'new' ? (
        <FromField
          accountId={content.origin.accountId}
          onChange={accountId => updateContent({ origin: { kind: 'new', accountId } })}
        />
      ) : (
        fixedFromAddress !== undefined && (
          <Field>
            <Text color="labelTertiary">{t('compose.from')}</Text>
            <Column $fill>
              <Text numberOfLines={1}>{fixedFromAddress}</Text>
            </Column>
          </Field>
        )
      )}
      <ParticipantField
        label={t('compose.to')}
        placeholder={t('compose.recipientPlaceholder')}
        input={toInput}
        error={
          validationError?.field === 'to' && !toInput.text ? validationError.message : undefined
        }
        autoFocus={content.to.length === 0}
        trailing={
          !isCcShown && (
            <TextButton label={t('compose.cc')} variant="body" onPress={() => setIsCcShown(true)} />
          )
        }
      />
      {isCcShown && (
        <ParticipantField
          label={t('compose.cc')}
          input={ccInput}
          autoFocus={content.cc.length === 0}
        />
      )}
      <TextField
        label={t('compose.subject')}
        isLabelInline
        maxLength={MAX_SUBJECT_LENGTH}
        value={content.subject ?? ''}
        onChangeText={subject => updateContent({ subject })}
      />
    </Column>
  );
}
