import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GlyphTile } from '../../../components/characters/Glyph';
import { LinkRow } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { getCharacter } from '../../../data/characters';
import { useConfusedPairs } from '../../../hooks/useProgress';
import { formatCount, joinLabels } from '../../../lib/format';
import { useStackNavigation } from '../../../navigation/routes';

export function ConfusedPairs(): ReactNode {
  const navigation = useStackNavigation();
  const pairs = useConfusedPairs() ?? [];
  if (pairs.length === 0) {
    return null;
  }
  return (
    <Section title="Most often mixed up">
      {pairs.map(({ firstId, secondId, mistakeCount }) => {
        const [first, second] = [firstId, secondId].map(getCharacter);
        const title = `${first.meaning} · ${second.meaning}`;
        const caption = formatCount(mistakeCount, 'mix-up');
        return (
          <LinkRow
            key={`${firstId} ${secondId}`}
            title={title}
            caption={caption}
            label={joinLabels(first.glyph, second.glyph, title, caption)}
            leading={
              <View className="flex-row gap-1.5">
                <GlyphTile glyph={first.glyph} />
                <GlyphTile glyph={second.glyph} />
              </View>
            }
            onPress={() => navigation.navigate('Comparison', { characterIds: [firstId, secondId] })}
          />
        );
      })}
    </Section>
  );
}
