import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextLink } from '../../components/TextLink';
import { Typography } from '../../components/Typography';
import { WordList } from '../../components/words/WordList';
import { WordRow } from '../../components/words/WordRow';
import type { Word } from '../../domain/words/types';
import { useCollection, useCollectionWords, useRemoveWord } from '../../hooks/useCollections';
import type { ScreenProps } from '../../navigation/routes';
import { CollectionMenu } from './components/CollectionMenu';
import { describeCollection } from './components/describeCollection';

export function CollectionDetailScreen({
  route,
  navigation,
}: ScreenProps<'CollectionDetail'>): ReactNode {
  const { collectionId } = route.params;
  const collection = useCollection(collectionId);
  const words = useCollectionWords(collectionId);
  const removeWord = useRemoveWord();
  const [isRemoving, setIsRemoving] = useState(false);
  const openAddWords = (): void => navigation.navigate('AddWords', { collectionId });
  const openSetup = (): void =>
    navigation.navigate('ExerciseSetup', { source: { kind: 'collection', collectionId } });

  function renderRemovableWord({ item }: { item: Word }): ReactElement {
    return (
      <WordRow word={item}>
        <IconButton
          icon={CircleMinus}
          label={`Remove ${item.thai} from the collection`}
          color="danger"
          onPress={() => removeWord.run({ collectionId, wordId: item.id })}
          className="-mr-2"
        />
      </WordRow>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={collection?.name}>
        {collection && (
          <CollectionMenu collection={collection} hasExportButton onDeleted={navigation.goBack} />
        )}
      </ScreenHeader>
      {collection && words?.length === 0 && (
        <EmptyState
          pictures={['open-book']}
          title="No words here yet"
          message="Pick some from the word list, or write your own."
        >
          <Button title="Add words" icon={Plus} onPress={openAddWords} />
        </EmptyState>
      )}
      {collection && words && words.length > 0 && (
        <>
          <View className="flex-row items-center gap-3 px-gutter">
            <Typography color="secondary" numberOfLines={1} className="flex-1">
              {describeCollection(collection)}
            </Typography>
            <TextLink
              title={isRemoving ? 'Done' : 'Remove words'}
              onPress={() => setIsRemoving(!isRemoving)}
            />
          </View>
          <WordList words={words} renderItem={isRemoving ? renderRemovableWord : undefined} />
          <ScreenFooter>
            <View className="flex-row gap-2">
              <Button
                title="Add words"
                icon={Plus}
                variant="secondary"
                onPress={openAddWords}
                className="flex-1"
              />
              <Button title="Study" onPress={openSetup} className="flex-1" />
            </View>
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
