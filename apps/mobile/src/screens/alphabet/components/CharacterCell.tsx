import { memo, type ReactNode } from 'react';
import { MasteryRing } from '../../../components/characters/MasteryRing';
import { PressableSurface } from '../../../components/PressableSurface';
import { Typography } from '../../../components/Typography';
import type { Character } from '../../../data/characters/types';
import { useSetting } from '../../../hooks/useSettings';
import { formatPercent, joinLabels } from '../../../lib/format';
import { useStackNavigation } from '../../../navigation/routes';

interface CharacterCellProps {
  character: Character;
  mastery: number;
  isExcluded: boolean;
  onToggle: (characterId: string, isExcluded: boolean) => void;
}

function Cell({ character, mastery, isExcluded, onToggle }: CharacterCellProps): ReactNode {
  const navigation = useStackNavigation();
  const showRomanization = useSetting('showRomanization');
  const { id, glyph, kind, name, romanization } = character;
  const toggleExclusion = (): void => onToggle(id, !isExcluded);
  return (
    <PressableSurface
      label={joinLabels(
        glyph,
        kind === 'consonant' ? name : romanization,
        `mastery ${formatPercent(mastery)}`,
        isExcluded && 'excluded',
      )}
      onPress={() => navigation.navigate('CharacterDetail', { characterId: id })}
      onLongPress={toggleExclusion}
      accessibilityActions={[
        { name: 'longpress', label: isExcluded ? 'Include in practice' : 'Exclude from practice' },
      ]}
      onAccessibilityAction={toggleExclusion}
      className="items-center gap-0.5"
    >
      <MasteryRing glyph={glyph} mastery={mastery} size={56} isExcluded={isExcluded} />
      {showRomanization && (
        <Typography variant="caption" color="tertiary" className="text-center">
          {romanization}
        </Typography>
      )}
    </PressableSurface>
  );
}

/** Memoised, so that a toggle re-renders one cell of the 90. */
export const CharacterCell = memo(Cell);
