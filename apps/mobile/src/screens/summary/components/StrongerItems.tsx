import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MasteryRing } from '../../../components/characters/MasteryRing';
import { Section } from '../../../components/Section';
import { WordRow } from '../../../components/words/WordRow';
import type { StudyItem } from '../../../domain/practice/items';
import { useCharacterMastery } from '../../../hooks/useProgress';

export function StrongerItems({ items }: { items: StudyItem[] }): ReactNode {
  const masteryById = useCharacterMastery();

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
