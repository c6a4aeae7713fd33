import { useCallback, type ReactNode } from 'react';
import {
  CharacterTile,
  CharacterTileGrid,
  type TileEmphasis,
} from '../../components/characters/CharacterTileGrid';
import { ScreenBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Statistics } from '../../components/Statistics';
import { TabScreen } from '../../components/TabScreen';
import { Typography } from '../../components/Typography';
import { isMastered } from '../../domain/progress/mastery';
import {
  useActivity,
  useCharacterMastery,
  useExcludedIds,
  useStudiedWordCount,
} from '../../hooks/useProgress';
import { formatNumber, formatPercent } from '../../lib/format';
import { useStackNavigation } from '../../navigation/routes';
import { ConfusedPairs } from './components/ConfusedPairs';
import { ReadableWordsLink } from './components/ReadableWordsLink';
import { WeekChart } from './components/WeekChart';

const HALF_MASTERY = 0.5;

function getEmphasis(mastery: number, isExcluded: boolean): TileEmphasis {
  if (isMastered(mastery)) {
    return 'strong';
  }
  if (isExcluded) {
    return 'outlined';
  }
  if (mastery >= HALF_MASTERY) {
    return 'medium';
  }
  return mastery > 0 ? 'subtle' : 'none';
}

export function ProgressScreen(): ReactNode {
  const navigation = useStackNavigation();
  const activity = useActivity();
  const masteryById = useCharacterMastery();
  const excludedIds = useExcludedIds() ?? [];
  const studiedWordCount = useStudiedWordCount();
  const openCharacter = useCallback(
    (characterId: string) => navigation.navigate('CharacterDetail', { characterId }),
    [navigation],
  );
  return (
    <TabScreen title="Progress">
      {activity && masteryById && studiedWordCount !== undefined && (
        <ScreenBody className="gap-5">
          <ReadableWordsLink />
          <Statistics
            items={[
              { label: 'Day streak', value: formatNumber(activity.streakLength) },
              {
                label: 'Mastered',
                value: formatNumber(Object.values(masteryById).filter(isMastered).length),
              },
              { label: 'Words studied', value: formatNumber(studiedWordCount) },
            ]}
          />
          <Section title="Answers this week">
            <WeekChart days={activity.lastSevenDays} />
          </Section>
          <ConfusedPairs />
          <CharacterTileGrid
            renderTile={character => (
              <CharacterTile
                key={character.id}
                character={character}
                label={`${character.glyph}, ${character.name}: ${formatPercent(masteryById[character.id] ?? 0)} mastery`}
                emphasis={getEmphasis(
                  masteryById[character.id] ?? 0,
                  excludedIds.includes(character.id),
                )}
                onPress={openCharacter}
              />
            )}
          />
          <Typography variant="caption" color="tertiary">
            A tile fills with green as you master it. An outline marks one that you know and have
            left out of practice.
          </Typography>
        </ScreenBody>
      )}
    </TabScreen>
  );
}
