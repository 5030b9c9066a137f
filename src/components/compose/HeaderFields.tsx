import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComposeEditorState } from '../../hooks/useComposeEditor';
import ParticipantField from '../participants/ParticipantField';
import { Column, Field, Text, TextButton, TextField } from '../ui';
import FromField from './FromField';

const MAX_SUBJECT_LENGTH = 998;

interface Props {
  editor: ComposeEditorState;
  fixedFromAddress?: string;
}

export default function HeaderFields({ editor, fixedFromAddress }: Props) {
  const { t } = useTranslation();
  const { content, toInput, ccInput, mistake, updateContent } = editor;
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
        error={mistake?.field === 'to' && !toInput.text ? mistake.message : undefined}
        autoFocus={content.to.length === 0}
        trailing={
          !isCcShown && <TextButton label={t('compose.addCc')} onPress={() => setIsCcShown(true)} />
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
