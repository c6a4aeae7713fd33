import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useWordCollections } from '../../hooks/useCollections';
import { useWord } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { WordForm } from './components/WordForm';

export function WordEditorScreen({ route }: ScreenProps<'WordEditor'>): ReactNode {
  const { wordId, collectionId } = route.params ?? {};
  const word = useWord(wordId);
  const collections = useWordCollections(wordId);
  return (
    <Screen>
      <ScreenHeader title={wordId ? 'Edit word' : 'New word'} />
      {word !== undefined && collections && (
        <WordForm
          word={word}
          initialCollectionIds={compact([collectionId, ...collections.map(({ id }) => id)])}
        />
      )}
    </Screen>
  );
}
