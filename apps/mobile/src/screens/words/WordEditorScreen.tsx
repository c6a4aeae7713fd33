import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useWordCollections } from '../../hooks/useCollections';
import { useWord } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { WordForm } from './components/WordForm';

export function WordEditorScreen({ route }: ScreenProps<'WordEditor'>): ReactNode {
  const { wordId, collectionId, searchQuery = '' } = route.params ?? {};
  const word = useWord(wordId);
  const collections = useWordCollections(wordId);
  const [draft, setDraft] = useState({
    index: 0,
    searchQuery,
    collectionIds: compact([collectionId]),
  });
  return (
    <Screen>
      <ScreenHeader title={wordId ? 'Edit word' : 'New word'} />
      {word !== undefined && collections && (
        <WordForm
          key={draft.index}
          word={word}
          searchQuery={draft.searchQuery}
          initialCollectionIds={wordId ? collections.map(({ id }) => id) : draft.collectionIds}
          onAddAnother={collectionIds =>
            setDraft({ index: draft.index + 1, searchQuery: '', collectionIds })
          }
        />
      )}
    </Screen>
  );
}
