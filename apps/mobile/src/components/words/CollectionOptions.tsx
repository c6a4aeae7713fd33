import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCollections } from '../../hooks/useCollections';
import { formatCount } from '../../lib/format';
import { OptionRow } from '../OptionRow';

interface CollectionOptionsProps {
  role: 'radio' | 'checkbox';
  selectedIds: string[];
  onSelect: (collectionId: string) => void;
}

/** One selectable row for each collection. */
export function CollectionOptions({
  role,
  selectedIds,
  onSelect,
}: CollectionOptionsProps): ReactNode {
  const collections = useCollections();
  return (
    <View>
      {collections?.map(({ id, name, wordCount }) => (
        <OptionRow
          key={id}
          role={role}
          title={name}
          caption={formatCount(wordCount, 'word')}
          isSelected={selectedIds.includes(id)}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}
