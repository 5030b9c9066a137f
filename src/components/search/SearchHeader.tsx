import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import styled from 'styled-components/native';
import { getColor, MIN_TARGET_SIZE, radius, spacing } from '../../theme';
import { Icon, IconButton, Input, Row } from '../ui';

const MAX_QUERY_LENGTH = 200;

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onBack: () => void;
}

export default function SearchHeader({ text, onChangeText, onBack }: Props) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  function handleClear(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <Container $gap="sm">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <Pill $gap="sm" $fill>
        <Icon icon={Search} size={18} color="labelTertiary" />
        <QueryInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t('search.label')}
          value={text}
          onChangeText={onChangeText}
          maxLength={MAX_QUERY_LENGTH}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        {text ? (
          <IconButton icon={X} variant="plain" label={t('search.clear')} onPress={handleClear} />
        ) : null}
      </Pill>
    </Container>
  );
}

const Container = styled(Row)`
  padding: 6px ${spacing.lg}px ${spacing.sm}px;
`;

const Pill = styled(Row)`
  padding: 0 6px 0 14px;
  border-radius: ${radius.full}px;
  background-color: ${getColor('card')};
`;

const QueryInput = styled(Input)`
  flex: 1;
  min-height: ${MIN_TARGET_SIZE}px;
`;
