import type { Syllable } from '@akson/thai';
import { clsx } from 'clsx';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { readWord } from '../../domain/reading/readWord';
import type { Word } from '../../domain/words/types';
import { useSetting } from '../../hooks/useSettings';
import { joinLabels } from '../../lib/format';
import { PressableSurface } from '../PressableSurface';
import { ThaiText } from '../ThaiText';
import { Typography } from '../Typography';
import { SyllableExplanation } from './SyllableExplanation';

interface SyllableTabProps {
  syllable: Syllable;
  isSelected: boolean;
  onPress: () => void;
}

function SyllableTab({ syllable, isSelected, onPress }: SyllableTabProps): ReactNode {
  const showRomanization = useSetting('showRomanization');
  const spelling = syllable.isRepetition ? 'ๆ' : syllable.spelling;
  return (
    <PressableSurface
      role="tab"
      label={joinLabels(spelling, showRomanization && syllable.romanization)}
      aria-selected={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-target min-w-16 items-center justify-center rounded-control border-2 px-3 pb-1.5',
        isSelected ? 'border-brand bg-brand-subtle' : 'border-muted bg-muted',
      )}
    >
      <ThaiText size="small">{spelling}</ThaiText>
      {showRomanization && (
        <Typography variant="caption" color="secondary">
          {syllable.romanization}
        </Typography>
      )}
    </PressableSurface>
  );
}

/** Explains how `word` is read, one syllable at a time. */
export function WordExplanation({ word }: { word: Word }): ReactNode {
  const reading = useMemo(() => readWord(word), [word]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  if (reading === null) {
    return (
      <Typography color="secondary">
        This spelling doesn’t follow the reading rules, so Akson can’t explain it.
      </Typography>
    );
  }
  const { syllables, basis } = reading;
  // An edit can shorten the word.
  const selectedSyllable = syllables[selectedIndex] ?? syllables[0];
  return (
    <View className="gap-2">
      {basis === 'spelling' && (
        <Typography variant="caption" color="secondary">
          Worked out from the spelling. Some words are said differently.
        </Typography>
      )}
      {syllables.length > 1 && (
        <View role="tablist" aria-label="Syllables" className="flex-row flex-wrap gap-2">
          {syllables.map((syllable, index) => (
            <SyllableTab
              key={index}
              syllable={syllable}
              isSelected={syllable === selectedSyllable}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      )}
      {selectedSyllable.isRepetition && (
        <Typography variant="caption" color="secondary">
          The sign ๆ repeats what comes before it.
        </Typography>
      )}
      <SyllableExplanation syllable={selectedSyllable} />
    </View>
  );
}
