import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { CollectionOptions } from '../../../components/words/CollectionOptions';
import type { Collection } from '../../../domain/words/types';
import { useCollections } from '../../../hooks/useCollections';
import { useStackNavigation } from '../../../navigation/routes';
import type { WordFilter } from '../../../store/types';

const SOURCE_FILTERS = [
  { kind: 'all', title: 'All' },
  { kind: 'own', title: 'Own' },
  { kind: 'builtin', title: 'Built-in' },
] as const;

interface WordFiltersProps {
  filter: WordFilter;
  /** The collection that `filter` selects, if any. */
  collection: Collection | undefined;
  onChange: (filter: WordFilter) => void;
}

export function WordFilters({ filter, collection, onChange }: WordFiltersProps): ReactNode {
  const navigation = useStackNavigation();
  const hasCollections = Boolean(useCollections()?.length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCollection(collectionId: string): void {
    setIsSheetOpen(false);
    onChange({ kind: 'collection', collectionId });
  }

  function openCollectionsTab(): void {
    setIsSheetOpen(false);
    navigation.navigate('Home', { screen: 'Collections' });
  }

  return (
    <ChipGroup>
      {SOURCE_FILTERS.map(({ kind, title }) => (
        <Chip
          key={kind}
          role="radio"
          title={title}
          isSelected={filter.kind === kind}
          onPress={() => onChange({ kind })}
        />
      ))}
      <Chip
        title={collection?.name ?? 'Collection'}
        label={`Filter by collection${collection ? `: ${collection.name}` : ''}`}
        icon={ChevronDown}
        isSelected={collection !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Filter by collection" onClose={() => setIsSheetOpen(false)}>
          {hasCollections ? (
            <CollectionOptions
              role="radio"
              selectedIds={collection ? [collection.id] : []}
              onSelect={selectCollection}
            />
          ) : (
            <>
              <Typography color="secondary">You have no collections yet.</Typography>
              <Button title="Go to Collections" onPress={openCollectionsTab} />
            </>
          )}
        </Sheet>
      )}
    </ChipGroup>
  );
}
