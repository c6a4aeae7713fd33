import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { toWordItem } from '../../domain/practice/items';
import type { Word } from '../../domain/words/types';
import { useSetting } from '../../hooks/useSettings';
import { joinLabels } from '../../lib/format';
import { useStackNavigation } from '../../navigation/routes';
import { Badge } from '../Badge';
import { PressableSurface } from '../PressableSurface';
import { SpeakerButton } from '../SpeakerButton';
import { ThaiText } from '../ThaiText';
import { Typography } from '../Typography';

/** The text of a WordSummary, as an accessibility label. */
export function describeWord(word: Word, showRomanization: boolean): string {
  return joinLabels(word.thai, showRomanization && word.romanization, word.meaning);
}

export function WordSummary({ word }: { word: Word }): ReactNode {
  const showRomanization = useSetting('showRomanization');
  return (
    <View className="flex-1 pb-2.5 pt-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <ThaiText numberOfLines={2} className="shrink">
          {word.thai}
        </ThaiText>
        {showRomanization && word.romanization !== null && (
          <Typography variant="caption" color="tertiary" numberOfLines={1} className="shrink">
            {word.romanization}
          </Typography>
        )}
      </View>
      <Typography color="secondary" numberOfLines={2} className="-mt-0.5">
        {word.meaning}
      </Typography>
    </View>
  );
}

/** Opens Word detail. `children` are further controls at the right end. */
export function WordRow({ word, children }: PropsWithChildren<{ word: Word }>): ReactNode {
  const navigation = useStackNavigation();
  const showRomanization = useSetting('showRomanization');
  return (
    <View className="flex-row items-center gap-2 border-b border-line">
      <PressableSurface
        label={joinLabels(describeWord(word, showRomanization), word.source === 'user' && 'Own')}
        onPress={() => navigation.navigate('WordDetail', { wordId: word.id })}
        className="flex-1 flex-row items-center gap-2"
      >
        <WordSummary word={word} />
        {word.source === 'user' && <Badge title="Own" />}
      </PressableSurface>
      {word.audioPath !== null && (
        <SpeakerButton item={toWordItem(word)} label={`Play ${word.thai}`} isPlain />
      )}
      {children}
    </View>
  );
}
