import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { MAX_BODY_LENGTH } from '../../constants/drafts';
import { findPlaceholder } from '../../utils/placeholders';
import { Input, Text } from '../ui';

interface Props {
  body: string;
  onChange: (body: string) => void;
}

interface Selection {
  start: number;
  end: number;
}

function getInitialSelection(body: string): Selection {
  const { start = body.length, end = body.length } = findPlaceholder(body) ?? {};
  return { start, end };
}

/** Opens with the first placeholder selected, so that typing replaces it. */
export default function ReplyInput({ body, onChange }: Props) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<Selection | undefined>(() =>
    getInitialSelection(body),
  );
  const placeholder = findPlaceholder(body);

  return (
    <>
      <BodyInput
        autoFocus
        multiline
        aria-label={t('thread.editor.label')}
        placeholder={t('thread.editor.placeholder')}
        maxLength={MAX_BODY_LENGTH}
        selection={selection}
        value={body}
        onChangeText={onChange}
        onFocus={() => setSelection(undefined)}
      />
      {placeholder && (
        <Text role="alert" variant="detail" weight="medium" color="warning" numberOfLines={2}>
          {t('thread.editor.fillIn', { label: placeholder.label })}
        </Text>
      )}
    </>
  );
}

const BodyInput = styled(Input)`
  flex: 1;
  line-height: 20px;
`;
