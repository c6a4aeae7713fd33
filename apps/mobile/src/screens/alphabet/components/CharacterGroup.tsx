import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Grid } from '../../../components/Grid';
import { TextLink } from '../../../components/TextLink';
import { Typography } from '../../../components/Typography';
import type { CharacterKind } from '../../../data/characters/types';
import { listCharactersOfKind } from '../../../domain/practice/items';
import { KIND_LABELS } from '../../../domain/practice/labels';
import { useCharacterMastery, useExcludedIds, useSetExcluded } from '../../../hooks/useProgress';
import { useServices } from '../../../services/ServicesContext';
import { CharacterCell } from './CharacterCell';

export function CharacterGroup({ kind }: { kind: CharacterKind }): ReactNode {
  const { haptics } = useServices();
  const masteryById = useCharacterMastery();
  const excludedIds = useExcludedIds() ?? [];
  const setExcluded = useSetExcluded();
  const handleToggle = useCallback(
    (characterId: string, isExcluded: boolean) => {
      haptics.playEffect('selection');
      setExcluded({ characterIds: [characterId], isExcluded });
    },
    [haptics, setExcluded],
  );

  const title = KIND_LABELS[kind];
  const characters = listCharactersOfKind(kind);
  const characterIds = characters.map(({ id }) => id);
  const includedCount = characterIds.filter(id => !excludedIds.includes(id)).length;
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View>
          <Typography variant="title" role="heading">
            {title}
          </Typography>
          <Typography variant="caption" color="tertiary">
            {includedCount} of {characters.length} included
          </Typography>
        </View>
        <View className="flex-row gap-4">
          <TextLink
            title="Select group"
            label={`Select group: ${title}`}
            onPress={() => setExcluded({ characterIds, isExcluded: false })}
          />
          <TextLink
            title="Clear group"
            label={`Clear group: ${title}`}
            onPress={() => setExcluded({ characterIds, isExcluded: true })}
          />
        </View>
      </View>
      <Grid columnCount={5} gapClassName="gap-2">
        {characters.map(character => (
          <CharacterCell
            key={character.id}
            character={character}
            mastery={masteryById?.[character.id] ?? 0}
            isExcluded={excludedIds.includes(character.id)}
            onToggle={handleToggle}
          />
        ))}
      </Grid>
    </View>
  );
}
