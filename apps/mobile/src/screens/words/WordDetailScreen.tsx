import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { WordExplanation } from '../../components/reading/WordExplanation';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SpeakerButton } from '../../components/SpeakerButton';
import { Typography } from '../../components/Typography';
import { CollectionPicker } from '../../components/words/CollectionPicker';
import { LargeWord } from '../../components/words/LargeWord';
import { toWordItem } from '../../domain/practice/items';
import type { Word } from '../../domain/words/types';
import { useStartSession } from '../../hooks/session/useStartSession';
import { useAddWords, useRemoveWord, useWordCollections } from '../../hooks/useCollections';
import { useSetting } from '../../hooks/useSettings';
import { useWord } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';

function WordHeading({ word }: { word: Word }): ReactNode {
  const showRomanization = useSetting('showRomanization');
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <LargeWord thai={word.thai} />
        <Typography variant="title">{word.meaning}</Typography>
        {showRomanization && word.romanization !== null && (
          <Typography color="secondary">{word.romanization}</Typography>
        )}
      </View>
      <SpeakerButton item={toWordItem(word)} autoplays />
    </View>
  );
}

function WordCollections({ wordId }: { wordId: string }): ReactNode {
  const collectionIds = useWordCollections(wordId)?.map(({ id }) => id) ?? [];
  const addWords = useAddWords();
  const removeWord = useRemoveWord();
  const toggleCollection = (collectionId: string): void =>
    collectionIds.includes(collectionId)
      ? removeWord.run({ collectionId, wordId })
      : addWords.run({ collectionId, wordIds: [wordId] });
  return <CollectionPicker selectedIds={collectionIds} onToggle={toggleCollection} />;
}

export function WordDetailScreen({ route, navigation }: ScreenProps<'WordDetail'>): ReactNode {
  const { wordId } = route.params;
  const word = useWord(wordId);
  const startSession = useStartSession();
  return (
    <Screen>
      <ScreenHeader>
        {word && word.source !== 'builtin' && (
          <Button
            title="Edit"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('WordEditor', { wordId })}
          />
        )}
      </ScreenHeader>
      {word === null && (
        <EmptyState
          pictures={['page-facing-up']}
          title="This word was deleted"
          message="It is no longer among your words."
        >
          <Button title="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {word && (
        <>
          <ScreenBody className="gap-6">
            <WordHeading word={word} />
            <Section title="How to read it">
              <WordExplanation word={word} />
            </Section>
            <Section title="In collections">
              <WordCollections wordId={wordId} />
            </Section>
          </ScreenBody>
          <ScreenFooter>
            <Button
              title="Write it"
              icon={PencilLine}
              onPress={() => startSession({ kind: 'word', wordId })}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
