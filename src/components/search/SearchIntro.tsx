import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSearchMailQuery, useSuggestRecipientsQuery } from '../../api/generated';
import { spacing } from '../../theme';
import { Column, EmptyState, OfflineBanner } from '../ui';
import PeopleSection from './PeopleSection';
import SearchRange from './SearchRange';

interface Props {
  onOpenPerson: (address: string) => void;
}

export default function SearchIntro({ onOpenPerson }: Props) {
  const { t } = useTranslation();
  const { data: emptySearch } = useSearchMailQuery({});
  const { data: frequentPeople = [] } = useSuggestRecipientsQuery({});

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <Column $gap="md">
        <OfflineBanner message={t('search.offline.banner')} />
        <PeopleSection
          title={t('search.frequentPeople')}
          people={frequentPeople}
          onOpenPerson={onOpenPerson}
        />
        <EmptyState
          icon={Search}
          title={t('search.intro.title')}
          message={t('search.intro.message')}
        />
      </Column>
      <SearchRange since={emptySearch?.searchableSince} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: 0 },
});
