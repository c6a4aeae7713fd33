import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Glyph } from '../../../components/characters/Glyph';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { Typography } from '../../../components/Typography';
import type { DrawingMode } from '../../../domain/handwriting/types';
import type { GradedGlyph } from '../../../domain/practice/drawingFeedback';
import { toDisplayGlyph } from '../../../domain/practice/items';
import { SIZES } from '../../../theme/tokens';
import type { DrawingState } from './useDrawing';

const TILE_CLASS = 'h-target w-target justify-center rounded-control border-2';
const TILE_GAP = 6;

interface GradedTileProps {
  gradedGlyph: GradedGlyph;
  isSelected: boolean;
  onPress: () => void;
}

function GradedTile({ gradedGlyph, isSelected, onPress }: GradedTileProps): ReactNode {
  const glyph = toDisplayGlyph(gradedGlyph.glyph);
  const { isCorrect } = gradedGlyph.grade;
  return (
    <PressableSurface
      label={`Review ${glyph}, ${isCorrect ? 'correct' : 'incorrect'}`}
      onPress={onPress}
      className={clsx(
        TILE_CLASS,
        isCorrect ? 'bg-brand-subtle' : 'bg-danger-subtle',
        isSelected ? 'border-primary' : 'border-transparent',
      )}
    >
      <Glyph glyph={glyph} boxSize={SIZES.target} />
      <View className="absolute right-0.5 top-0.5">
        <Icon icon={isCorrect ? Check : X} size={11} color={isCorrect ? 'brand' : 'danger'} />
      </View>
    </PressableSurface>
  );
}

interface PendingTileProps {
  glyph: string;
  /** Negative for a submitted glyph, 0 for the current one, and positive for one to come. */
  offset: number;
  mode: DrawingMode;
}

function PendingTile({ glyph, offset, mode }: PendingTileProps): ReactNode {
  return (
    <View
      className={clsx(
        TILE_CLASS,
        offset < 0 && 'border-muted bg-muted',
        offset === 0 && 'border-brand bg-brand-subtle',
        offset > 0 && 'border-muted',
      )}
    >
      {(mode === 'trace' || offset < 0) && (
        <Glyph
          glyph={toDisplayGlyph(glyph)}
          boxSize={SIZES.target}
          color={offset > 0 ? 'tertiary' : 'primary'}
        />
      )}
    </View>
  );
}

/** One tile for each character of a word. After the last one, a tile shows that character's ink. */
export function GlyphStrip({
  drawing,
  mode,
}: {
  drawing: DrawingState;
  mode: DrawingMode;
}): ReactNode {
  const { glyphs, gradedGlyphs, glyphIndex, isComplete, reviewGlyph } = drawing;
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(0, glyphIndex - 2) * (SIZES.target + TILE_GAP),
      animated: false,
    });
  }, [glyphIndex]);
  return (
    <View className="flex-row items-center gap-3">
      <ScrollView
        ref={scrollView}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: TILE_GAP }}
      >
        {glyphs.map((glyph, index) =>
          isComplete ? (
            <GradedTile
              key={index}
              gradedGlyph={gradedGlyphs[index]}
              isSelected={index === glyphIndex}
              onPress={() => reviewGlyph(index)}
            />
          ) : (
            <PendingTile key={index} glyph={glyph} offset={index - glyphIndex} mode={mode} />
          ),
        )}
      </ScrollView>
      <Typography variant="caption" color="tertiary" className="shrink-0">
        {glyphIndex + 1} of {glyphs.length}
      </Typography>
    </View>
  );
}
