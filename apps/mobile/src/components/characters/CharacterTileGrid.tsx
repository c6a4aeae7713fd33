import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Character } from '../../data/characters/types';
import { listCharactersOfKind } from '../../domain/practice/items';
import { KIND_LABELS } from '../../domain/practice/labels';
import { CHARACTER_KINDS } from '../../domain/practice/requests';
import { Grid } from '../Grid';
import { PressableSurface } from '../PressableSurface';
import { Section } from '../Section';
import { Glyph } from './Glyph';

/** Below this window width, seven tiles would be narrower than a touch target. */
const SEVEN_COLUMN_WIDTH = 384;

const APPEARANCES = {
  none: { className: 'bg-muted', color: 'secondary' },
  subtle: { className: 'bg-brand-subtle', color: 'primary' },
  medium: { className: 'bg-brand-muted', color: 'primary' },
  outlined: { className: 'border-2 border-brand', color: 'primary' },
  strong: { className: 'bg-brand', color: 'on-brand' },
} as const;

export type TileEmphasis = keyof typeof APPEARANCES;

interface CharacterTileProps {
  character: Character;
  label: string;
  emphasis: TileEmphasis;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
  onPress: (characterId: string) => void;
}

function Tile({ character, label, emphasis, isChecked, onPress }: CharacterTileProps): ReactNode {
  const { className, color } = APPEARANCES[emphasis];
  return (
    <PressableSurface
      role={isChecked === undefined ? 'button' : 'checkbox'}
      label={label}
      aria-checked={isChecked}
      onPress={() => onPress(character.id)}
      className={clsx('h-12 justify-center rounded-tag', className)}
    >
      <Glyph glyph={character.glyph} boxSize={48} color={color} />
    </PressableSurface>
  );
}

export const CharacterTile = memo(Tile);

/** All 90 characters as compact tiles, in a section for each kind. */
export function CharacterTileGrid({
  renderTile,
}: {
  renderTile: (character: Character) => ReactNode;
}): ReactNode {
  const columnCount = useWindowDimensions().width >= SEVEN_COLUMN_WIDTH ? 7 : 6;
  return CHARACTER_KINDS.map(kind => (
    <Section key={kind} title={KIND_LABELS[kind]}>
      <Grid columnCount={columnCount} gapClassName="gap-1.5">
        {listCharactersOfKind(kind).map(renderTile)}
      </Grid>
    </Section>
  ));
}
