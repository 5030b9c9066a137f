import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ComposeEditorState } from '../../hooks/useComposeEditor';
import { FIELD_HEIGHT, getColor, radius, spacing, textStyles } from '../../theme';
import { Banner, Input } from '../ui';

interface Props {
  editor: ComposeEditorState;
  isForward: boolean;
}

export default function BodyField({
  editor: { content, validationError, updateContent },
  isForward,
}: Props) {
  const { t } = useTranslation();

  return (
    <>
      {validationError?.field === 'body' && (
        <Banner tone="error" message={validationError.message} />
      )}
      <BodyInput
        aria-label={t('compose.body')}
        placeholder={t(
          isForward ? 'compose.bodyPlaceholders.forward' : 'compose.bodyPlaceholders.new',
        )}
        multiline
        scrollEnabled={false}
        value={content.body}
        onChangeText={body => updateContent({ body })}
      />
    </>
  );
}

const BodyInput = styled(Input)`
  flex-grow: 1;
  min-height: ${FIELD_HEIGHT * 2}px;
  padding: 15px ${spacing.lg}px;
  border: 1px solid ${getColor('separator')};
  border-radius: ${radius.card}px;
  background-color: ${getColor('card')};
  line-height: ${textStyles.body.lineHeight}px;
`;
