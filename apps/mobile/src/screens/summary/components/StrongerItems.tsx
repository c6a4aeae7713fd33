import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MasteryRing } from '../../../components/characters/MasteryRing';
import { Section } from '../../../components/Section';
import { WordRow } from '../../../components/words/WordRow';
import { listItemsWithoutMiss, type Result } from '../../../domain/practice/sessionState';
import { useCharacterMastery } from '../../../hooks/useProgress';

export function StrongerItems({ results }: { results: Result[] }): ReactNode {
  const masteryById = useCharacterMastery();
  const items = listItemsWithoutMiss(results);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title="Getting stronger">
      <View className="mb-1 flex-row flex-wrap gap-2">
        {items
          .filter(item => item.itemType === 'character')
          .map(({ itemId, thai }) => (
            <MasteryRing key={itemId} glyph={thai} mastery={masteryById?.[itemId]} isAnimated />
          ))}
      </View>
      {items
        .filter(item => item.itemType === 'word')
        .map(({ word }) => (
          <WordRow key={word.id} word={word} />
        ))}
    </Section>
  );
}
