import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CharacterCard } from '../../components/characters/CharacterCard';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Statistics, type Statistic } from '../../components/Statistics';
import { SwitchRow } from '../../components/SwitchRow';
import { Typography } from '../../components/Typography';
import { WordRow } from '../../components/words/WordRow';
import { getCharacter } from '../../data/characters';
import type { Character } from '../../data/characters/types';
import { getWritingHint } from '../../data/strokes/writingHints';
import { listCharactersOfKind, toCharacterItem } from '../../domain/practice/items';
import { useCharacterMastery, useExcludedIds, useSetExcluded } from '../../hooks/useProgress';
import { useSetting } from '../../hooks/useSettings';
import { useExampleWords } from '../../hooks/useWords';
import { formatPercent } from '../../lib/format';
import type { ScreenProps } from '../../navigation/routes';
import { RelatedForms } from './components/RelatedForms';

function listSoundStatistics({
  kind,
  initialSound,
  finalSound,
  vowelLength,
}: Character): Statistic[] {
  if (kind === 'consonant') {
    return [
      { label: 'First sound', value: initialSound ?? 'Silent' },
      { label: 'Last sound', value: finalSound ?? 'None' },
    ];
  }
  if (kind === 'vowel') {
    return [{ label: 'Length', value: vowelLength === 'long' ? 'Long' : 'Short' }];
  }
  return [];
}

export function CharacterDetailScreen({
  route,
  navigation,
}: ScreenProps<'CharacterDetail'>): ReactNode {
  const character = getCharacter(route.params.characterId);
  const { id, kind } = character;
  const showRomanization = useSetting('showRomanization');
  const mastery = useCharacterMastery()?.[id] ?? 0;
  const isExcluded = useExcludedIds()?.includes(id) ?? false;
  const exampleWords = useExampleWords(character) ?? [];
  const setExcluded = useSetExcluded();
  const group = listCharactersOfKind(kind);

  function openSetup(): void {
    navigation.navigate('ExerciseSetup', {
      source: { kind: 'characters', characterKinds: [kind], focusId: id },
    });
  }

  function includeAndOpenSetup(): void {
    setExcluded({ characterIds: [id], isExcluded: false }, { onSuccess: openSetup });
  }

  return (
    <Screen>
      <ScreenHeader>
        <Typography variant="label" color="tertiary">
          {group.indexOf(character) + 1} of {group.length}
        </Typography>
      </ScreenHeader>
      <ScreenBody className="gap-4">
        <View className="gap-3">
          <CharacterCard
            item={toCharacterItem(character)}
            showsRomanization={showRomanization}
            guideClassName="h-60"
          />
          <Typography color="secondary">{getWritingHint(character.glyph)}</Typography>
        </View>
        <View>
          <Statistics
            items={[
              ...listSoundStatistics(character),
              { label: 'Mastery', value: formatPercent(mastery) },
            ]}
          />
          <SwitchRow
            title="Include in practice"
            isOn={!isExcluded}
            onChange={isIncluded => setExcluded({ characterIds: [id], isExcluded: !isIncluded })}
          />
        </View>
        <RelatedForms character={character} />
        <Section title="How it sounds">
          <Typography>{character.soundHint}</Typography>
        </Section>
        <Section title="How to remember it">
          <Typography>{character.memoryAid}</Typography>
        </Section>
        {exampleWords.length > 0 && (
          <Section title="In common words">
            {exampleWords.map(word => (
              <WordRow key={word.id} word={word} />
            ))}
          </Section>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          title={isExcluded ? 'Include and practise this' : 'Practise this'}
          onPress={isExcluded ? includeAndOpenSetup : openSetup}
        />
      </ScreenFooter>
    </Screen>
  );
}
