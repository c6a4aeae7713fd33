import xor from 'lodash/xor';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CharacterTile, CharacterTileGrid } from '../../components/characters/CharacterTileGrid';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { useSetExcluded } from '../../hooks/useProgress';
import { formatCount } from '../../lib/format';
import { useFinishWelcome } from './useFinishWelcome';

export function KnownLettersScreen(): ReactNode {
  const [knownIds, setKnownIds] = useState<string[]>([]);
  const toggleKnown = useCallback((id: string) => setKnownIds(ids => xor(ids, [id])), []);
  const setExcluded = useSetExcluded();
  const finishWelcome = useFinishWelcome();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody className="gap-5">
        <View className="gap-1">
          <Typography variant="display" role="heading">
            Tap the ones you know
          </Typography>
          <Typography color="secondary">
            Lessons and practice will leave them out. You can change this at any time.
          </Typography>
        </View>
        <CharacterTileGrid
          renderTile={character => (
            <CharacterTile
              key={character.id}
              character={character}
              label={`${character.glyph}, ${character.name}`}
              isChecked={knownIds.includes(character.id)}
              emphasis={knownIds.includes(character.id) ? 'strong' : 'none'}
              onPress={toggleKnown}
            />
          )}
        />
      </ScreenBody>
      <ScreenFooter>
        <Typography variant="caption" color="tertiary" className="text-center">
          {formatCount(knownIds.length, 'character')} selected
        </Typography>
        <Button
          title="Done"
          onPress={() =>
            setExcluded(
              { characterIds: knownIds, isExcluded: true },
              { onSuccess: () => finishWelcome() },
            )
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
