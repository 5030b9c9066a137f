import { useState } from 'react';
import SearchHeader from '../components/search/SearchHeader';
import SearchIntro from '../components/search/SearchIntro';
import SearchResults from '../components/search/SearchResults';
import { Screen } from '../components/ui';

interface Props {
  onBack: () => void;
  onOpenThread: (threadId: string) => void;
  onOpenPerson: (address: string) => void;
}

export default function SearchScreen({ onBack, onOpenThread, onOpenPerson }: Props) {
  const [text, setText] = useState('');
  const searchText = text.trim();

  return (
    <Screen
      isScrollable={false}
      header={<SearchHeader text={text} onChangeText={setText} onBack={onBack} />}
    >
      {searchText ? (
        <SearchResults text={searchText} onOpenThread={onOpenThread} onOpenPerson={onOpenPerson} />
      ) : (
        <SearchIntro onOpenPerson={onOpenPerson} />
      )}
    </Screen>
  );
}
