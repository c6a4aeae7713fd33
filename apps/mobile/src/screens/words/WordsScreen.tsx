import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { FloatingAction } from '../../components/Screen';
import { TabScreen } from '../../components/TabScreen';
import { NoMatchingWords } from '../../components/words/NoMatchingWords';
import { WordList } from '../../components/words/WordList';
import { WordSearchField } from '../../components/words/WordSearchField';
import { useCollection } from '../../hooks/useCollections';
import { useWordSearch } from '../../hooks/useWords';
import { useStackNavigation } from '../../navigation/routes';
import type { WordFilter } from '../../store/types';
import { WordFilters } from './components/WordFilters';

export function WordsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const [query, setQuery] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<WordFilter>({ kind: 'all' });
  const collection = useCollection(
    selectedFilter.kind === 'collection' ? selectedFilter.collectionId : undefined,
  );
  const isCollectionDeleted = selectedFilter.kind === 'collection' && collection === undefined;
  const filter: WordFilter = isCollectionDeleted ? { kind: 'all' } : selectedFilter;
  const { words, loadNextPage } = useWordSearch(query, filter);
  const isEmpty = words?.length === 0;
  const isSearching = query.trim() !== '';

  function openEditor(): void {
    navigation.navigate('WordEditor', {
      collectionId: collection?.id,
      searchQuery: isEmpty ? query : '',
    });
    setQuery('');
  }

  const addButton = <Button title="Add a word" icon={Plus} onPress={openEditor} />;
  return (
    <TabScreen title="Words">
      <View className="gap-1.5 px-gutter pb-1">
        <WordSearchField query={query} onChange={setQuery} />
        <WordFilters filter={filter} collection={collection} onChange={setSelectedFilter} />
      </View>
      {isEmpty && isSearching && <NoMatchingWords>{addButton}</NoMatchingWords>}
      {isEmpty && !isSearching && (
        <EmptyState
          pictures={['writing-hand']}
          title={collection ? 'This collection is empty' : 'No words of your own yet'}
          message="Add the words you meet in class, on menus and on signs."
        >
          {addButton}
        </EmptyState>
      )}
      {!isEmpty && (
        <>
          <WordList
            words={words}
            scrollResetKey={JSON.stringify([query, filter])}
            onEndReached={loadNextPage}
          />
          <FloatingAction>
            <PressableSurface
              label="Add a word"
              onPress={openEditor}
              className="h-button w-button items-center justify-center rounded-control bg-brand"
            >
              <Icon icon={Plus} size={26} color="on-brand" />
            </PressableSurface>
          </FloatingAction>
        </>
      )}
    </TabScreen>
  );
}
