import { FlashList } from '@shopify/flash-list';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFooter } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { TabScreen } from '../../components/TabScreen';
import { CollectionNameForm } from '../../components/words/CollectionNameForm';
import type { Collection } from '../../domain/words/types';
import { useCollections, useCreateCollection } from '../../hooks/useCollections';
import { usePickImportFile } from '../../hooks/useTransfer';
import { useStackNavigation } from '../../navigation/routes';
import { SIZES } from '../../theme/tokens';
import { CollectionRow } from './components/CollectionRow';

const LIST_PADDING = { paddingHorizontal: SIZES.gutter };

function renderCollection({ item }: { item: Collection }): ReactElement {
  return <CollectionRow collection={item} />;
}

export function CollectionsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const collections = useCollections();
  const createCollection = useCreateCollection();
  const pickImportFile = usePickImportFile();
  const [isCreating, setIsCreating] = useState(false);

  function createAndOpen(name: string): void {
    createCollection.run(name, ({ id }) => {
      setIsCreating(false);
      navigation.navigate('CollectionDetail', { collectionId: id });
    });
  }

  const actions = (
    <>
      <Button title="Get collections" onPress={() => navigation.navigate('Catalogue')} />
      <View className="flex-row gap-2">
        <Button
          title="New"
          label="New collection"
          icon={Plus}
          variant="secondary"
          onPress={() => setIsCreating(true)}
          className="flex-1"
        />
        <Button
          title="Import file"
          icon={FileDown}
          variant="secondary"
          onPress={pickImportFile}
          className="flex-1"
        />
      </View>
    </>
  );
  return (
    <TabScreen title="Collections">
      {collections?.length === 0 && (
        <EmptyState
          pictures={['steaming-bowl', 'auto-rickshaw', 'elephant']}
          title="No collections yet"
          message="Download a topic with voiceover, or group your own words."
        >
          {actions}
        </EmptyState>
      )}
      {collections && collections.length > 0 && (
        <>
          <FlashList
            data={collections}
            renderItem={renderCollection}
            keyExtractor={({ id }) => id}
            contentContainerStyle={LIST_PADDING}
            maintainVisibleContentPosition={{ disabled: true }}
          />
          <ScreenFooter>{actions}</ScreenFooter>
        </>
      )}
      {isCreating && (
        <Sheet title="New collection" onClose={() => setIsCreating(false)}>
          <CollectionNameForm submitTitle="Create" onSubmit={createAndOpen} />
        </Sheet>
      )}
    </TabScreen>
  );
}
