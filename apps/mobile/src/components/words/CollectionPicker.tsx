import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCollections, useCreateCollection } from '../../hooks/useCollections';
import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { Sheet } from '../Sheet';
import { CollectionNameForm } from './CollectionNameForm';
import { CollectionOptions } from './CollectionOptions';

interface CollectionPickerProps {
  selectedIds: string[];
  onToggle: (collectionId: string) => void;
}

/** Shows a word's collections as chips, which open a sheet to change them or create one. */
export function CollectionPicker({ selectedIds, onToggle }: CollectionPickerProps): ReactNode {
  const collections = useCollections() ?? [];
  const createCollection = useCreateCollection();
  const [sheetPage, setSheetPage] = useState<'list' | 'create' | null>(null);
  const openSheet = (): void => setSheetPage(collections.length > 0 ? 'list' : 'create');
  const closeSheet = (): void => setSheetPage(null);

  function createAndSelect(name: string): void {
    createCollection.run(name, collection => {
      onToggle(collection.id);
      closeSheet();
    });
  }

  return (
    <>
      <ChipGroup>
        {collections
          .filter(({ id }) => selectedIds.includes(id))
          .map(({ id, name }) => (
            <Chip key={id} title={name} onPress={openSheet} />
          ))}
        <Chip title="Add" label="Add to a collection" icon={Plus} onPress={openSheet} />
      </ChipGroup>
      {sheetPage !== null && (
        <Sheet
          title={sheetPage === 'create' ? 'New collection' : 'Choose collections'}
          onClose={closeSheet}
        >
          {sheetPage === 'create' ? (
            <CollectionNameForm submitTitle="Create" onSubmit={createAndSelect} />
          ) : (
            <>
              <CollectionOptions role="checkbox" selectedIds={selectedIds} onSelect={onToggle} />
              <View className="gap-2">
                <Button
                  title="New collection"
                  icon={Plus}
                  variant="secondary"
                  onPress={() => setSheetPage('create')}
                />
                <Button title="Done" onPress={closeSheet} />
              </View>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
