import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ClassBadge } from '../../components/characters/ClassBadge';
import { GlyphTile } from '../../components/characters/Glyph';
import { InkPath } from '../../components/drawing/InkPath';
import { RuledPaper } from '../../components/drawing/RuledPaper';
import { getInkWidth } from '../../components/drawing/svgPaths';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SpeakerButton } from '../../components/SpeakerButton';
import { Typography } from '../../components/Typography';
import { getCharacter } from '../../data/characters';
import type { Character } from '../../data/characters/types';
import { describeDifference } from '../../data/confusables';
import { getStrokeTemplate } from '../../data/strokes';
import { toCharacterItem } from '../../domain/practice/items';
import { findDistinctiveStrokes } from '../../domain/practice/shapeDifference';
import { useStartSession } from '../../hooks/session/useStartSession';
import { useExcludedIds, useSetExcluded } from '../../hooks/useProgress';
import { useSetting } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';

interface SideProps {
  character: Character;
  other: Character;
}

function ShapeCard({ character, other }: SideProps): ReactNode {
  const showRomanization = useSetting('showRomanization');
  const template = getStrokeTemplate(character.glyph);
  const distinctiveStrokes = useMemo(
    () => findDistinctiveStrokes(character.glyph, other.glyph),
    [character, other],
  );
  const width = getInkWidth(template) * 1.3;
  return (
    <View className="flex-1 items-center gap-2">
      <View
        accessible
        role="img"
        aria-label={character.glyph}
        className="aspect-square w-full overflow-hidden rounded-card border border-line bg-surface py-3"
      >
        <RuledPaper template={template}>
          <InkPath strokes={distinctiveStrokes} color="danger-subtle" width={width * 3} />
          <InkPath strokes={template.strokes} color="primary" width={width} />
          <InkPath strokes={distinctiveStrokes} color="danger" width={width * 1.05} />
        </RuledPaper>
      </View>
      <View className="items-center">
        {showRomanization && <Typography variant="heading">{character.name}</Typography>}
        <Typography color="secondary">{character.meaning}</Typography>
      </View>
      <ClassBadge consonantClass={character.consonantClass} />
    </View>
  );
}

function DifferenceRow({ character, other }: SideProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 border-b border-line py-3">
      <GlyphTile glyph={character.glyph} />
      <View className="flex-1 gap-0.5">
        <Typography>
          {describeDifference(character.glyph, other.glyph) ?? character.memoryAid}
        </Typography>
        <Typography variant="caption" color="tertiary">
          {character.soundHint}
        </Typography>
      </View>
      <SpeakerButton item={toCharacterItem(character)} label={`Play ${character.name}`} isPlain />
    </View>
  );
}

export function ComparisonScreen({ route }: ScreenProps<'Comparison'>): ReactNode {
  const { characterIds } = route.params;
  const [first, second] = characterIds.map(getCharacter);
  const hasExcluded = useExcludedIds()?.some(id => characterIds.includes(id));
  const setExcluded = useSetExcluded();
  const startSession = useStartSession();

  function startDrill(): void {
    setExcluded(
      { characterIds, isExcluded: false },
      { onSuccess: () => startSession({ kind: 'pair', characterIds }) },
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Tell them apart" />
      <ScreenBody className="gap-7 pt-2">
        <View className="flex-row gap-2.5">
          <ShapeCard character={first} other={second} />
          <ShapeCard character={second} other={first} />
        </View>
        <Section title="What to look for">
          <DifferenceRow character={first} other={second} />
          <DifferenceRow character={second} other={first} />
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <Button
          title={hasExcluded ? 'Include and practise both' : 'Practise both'}
          onPress={startDrill}
        />
      </ScreenFooter>
    </Screen>
  );
}
