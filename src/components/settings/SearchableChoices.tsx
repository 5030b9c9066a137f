import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { spacing } from '../../theme';
import { matchesQuery } from '../../utils/textMatching';
import {
  ChoiceRow,
  Column,
  EmptyState,
  IconButton,
  QueryView,
  TextField,
  VirtualListCard,
} from '../ui';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Data, Value> {
  query: ComponentProps<typeof QueryView<Data>>['query'];
  buildChoices: (data: Data) => Choice<Value>[];
  searchLabel: string;
  noMatchMessage: string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A searchable single-choice list that starts with the choice that was selected when it opened. */
export default function SearchableChoices<Data, Value extends string | null>({
  query,
  buildChoices,
  searchLabel,
  noMatchMessage,
  value,
  onChange,
}: Props<Data, Value>) {
  const { t } = useTranslation();
  const [initialValue] = useState(value);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  function renderChoices(data: Data) {
    const choices = buildChoices(data)
      .filter(({ label, detail = '' }) => matchesQuery(`${label} ${detail}`, deferredSearchText))
      .sort((a, b) => Number(b.value === initialValue) - Number(a.value === initialValue));
    if (choices.length === 0) {
      const title = t('settings.search.emptyTitle');
      return <EmptyState icon={SearchX} tone="neutral" title={title} message={noMatchMessage} />;
    }
    // The key mounts a new list, because a deferred render must not change a list's data.
    return (
      <FullWidth key={deferredSearchText} $fill>
        <VirtualListCard
          items={choices}
          getKey={choice => String(choice.value)}
          renderRow={choice => (
            <ChoiceRow
              title={choice.label}
              detail={choice.detail}
              isSelected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          )}
        />
      </FullWidth>
    );
  }

  const clearButton = (
    <IconButton
      icon={X}
      variant="plain"
      label={t('settings.search.clear')}
      onPress={() => setSearchText('')}
    />
  );

  return (
    <Container $gap="md" $fill>
      <TextField
        label={searchLabel}
        isLabelInline
        icon={Search}
        autoCorrect={false}
        enterKeyHint="search"
        value={searchText}
        trailing={searchText ? clearButton : null}
        onChangeText={setSearchText}
      />
      <QueryView query={query}>{renderChoices}</QueryView>
    </Container>
  );
}

const Container = styled(Column)`
  padding: 0 ${spacing.lg}px;
`;

// Keeps the scroll indicator at the edge of the screen.
const FullWidth = styled(Column)`
  margin: 0 -${spacing.lg}px;
`;
