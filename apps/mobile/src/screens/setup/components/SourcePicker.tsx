import xor from 'lodash/xor';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GlyphTile } from '../../../components/characters/Glyph';
import { Chip, ChipGroup } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getCharacter } from '../../../data/characters';
import { isConsonantExercise } from '../../../domain/practice/eligibility';
import { describeSource, KIND_LABELS } from '../../../domain/practice/labels';
import {
  ALL_CHARACTERS,
  CHARACTER_KINDS,
  type CharacterSource,
  type PracticeRequest,
} from '../../../domain/practice/requests';
import { getRequiredSourceType, type SetupState } from '../setupState';
import { WordSourcePicker } from './WordSourcePicker';

const SOURCE_TYPE_OPTIONS = [
  { value: 'characters', title: 'Characters' },
  { value: 'words', title: 'Words' },
] as const;

interface CharacterSourcePickerProps {
  source: CharacterSource;
  isLimitedToConsonants: boolean;
  onChange: (source: CharacterSource) => void;
}

function CharacterSourcePicker({
  source,
  isLimitedToConsonants,
  onChange,
}: CharacterSourcePickerProps): ReactNode {
  if (source.focusId !== undefined) {
    return (
      <Row
        title={describeSource(source)}
        caption="Asked as every second item"
        leading={<GlyphTile glyph={getCharacter(source.focusId).glyph} />}
      >
        <IconButton
          icon={X}
          label="Remove focus"
          color="secondary"
          onPress={() => onChange(ALL_CHARACTERS)}
        />
      </Row>
    );
  }
  if (isLimitedToConsonants) {
    return <Row title="Consonants" caption="This exercise uses your included consonants" />;
  }
  return (
    <ChipGroup>
      {CHARACTER_KINDS.map(kind => (
        <Chip
          key={kind}
          role="checkbox"
          title={kind === 'tone' ? 'Tones' : KIND_LABELS[kind]}
          isSelected={source.characterKinds.includes(kind)}
          onPress={() =>
            onChange({ ...source, characterKinds: xor(source.characterKinds, [kind]) })
          }
        />
      ))}
    </ChipGroup>
  );
}

interface SourcePickerProps {
  request: PracticeRequest;
  onChange: (changes: Partial<SetupState>) => void;
}

export function SourcePicker({
  request: { source, exerciseType },
  onChange,
}: SourcePickerProps): ReactNode {
  return (
    <View className="gap-1.5">
      {getRequiredSourceType(exerciseType) === null && (
        <SegmentedControl
          label="Study"
          options={SOURCE_TYPE_OPTIONS}
          value={source.kind === 'characters' ? 'characters' : 'words'}
          onChange={sourceType => onChange({ sourceType })}
        />
      )}
      {source.kind === 'characters' ? (
        <CharacterSourcePicker
          source={source}
          isLimitedToConsonants={isConsonantExercise(exerciseType)}
          onChange={characterSource => onChange({ characterSource })}
        />
      ) : (
        <WordSourcePicker source={source} onChange={wordSource => onChange({ wordSource })} />
      )}
    </View>
  );
}
