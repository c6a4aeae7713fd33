import xor from 'lodash/xor';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { LeaveGuard } from '../../components/LeaveGuard';
import { SelectionMark } from '../../components/OptionRow';
import { PressableSurface } from '../../components/PressableSurface';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { NoMatchingWords } from '../../components/words/NoMatchingWords';
import { WordList } from '../../components/words/WordList';
import { describeWord, WordSummary } from '../../components/words/WordRow';
import { WordSearchField } from '../../components/words/WordSearchField';
import type { Word } from '../../domain/words/types';
import { useAddWords, useCollectionWords } from '../../hooks/useCollections';
import { useSetting } from '../../hooks/useSettings';
import { useWordSearch } from '../../hooks/useWords';
import { formatCount, joinLabels } from '../../lib/format';
import type { ScreenProps } from '../../navigation/routes';

export function AddWordsScreen({ route, navigation }: ScreenProps<'AddWords'>): ReactNode {
  const { collectionId } = route.params;
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSaved, setIsSaved] = useState(false);
  const { words, loadNextPage } = useWordSearch(query, { kind: 'all' });
  const members = useCollectionWords(collectionId);
  const memberIds = useMemo(() => new Set(members?.map(({ id }) => id)), [members]);
  const showRomanization = useSetting('showRomanization');
  const addWords = useAddWords();

  // An effect, so that the guard is already inactive when the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function openEditor(searchQuery: string): void {
    navigation.navigate('WordEditor', { collectionId, searchQuery });
    setQuery('');
  }

  function renderWord({ item: word }: { item: Word }): ReactElement {
    const isMember = memberIds.has(word.id);
    const isSelected = selectedIds.includes(word.id);
    return (
      <PressableSurface
        role="checkbox"
        label={joinLabels(describeWord(word, showRomanization), isMember && 'Added')}
        aria-checked={isMember || isSelected}
        disabled={isMember}
        onPress={() => setSelectedIds(ids => xor(ids, [word.id]))}
        className="flex-row items-center gap-3 border-b border-line"
      >
        <WordSummary word={word} />
        {isMember ? (
          <Badge title="Added" />
        ) : (
          <SelectionMark role="checkbox" isSelected={isSelected} />
        )}
      </PressableSurface>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Add words">
        <Button title="New word" variant="secondary" isCompact onPress={() => openEditor('')} />
      </ScreenHeader>
      <View className="px-gutter py-1">
        <WordSearchField query={query} onChange={setQuery} />
      </View>
      {words?.length === 0 ? (
        <NoMatchingWords>
          <Button
            title="Add it as a new word"
            variant="secondary"
            onPress={() => openEditor(query)}
          />
        </NoMatchingWords>
      ) : (
        <WordList
          words={words}
          renderItem={renderWord}
          scrollResetKey={query}
          onEndReached={loadNextPage}
        />
      )}
      <ScreenFooter>
        <Button
          title={
            selectedIds.length > 0
              ? `Add ${formatCount(selectedIds.length, 'word')}`
              : 'Select words to add'
          }
          isDisabled={selectedIds.length === 0}
          onPress={() =>
            addWords.run({ collectionId, wordIds: selectedIds }, () => setIsSaved(true))
          }
        />
      </ScreenFooter>
      <LeaveGuard
        isActive={selectedIds.length > 0 && !isSaved}
        title="Discard your selection?"
        message="The words you ticked haven’t been added yet."
        cancelTitle="Keep choosing"
      />
    </Screen>
  );
}
