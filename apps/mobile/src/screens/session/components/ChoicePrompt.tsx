import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Picture } from '../../../components/Picture';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { ThaiText } from '../../../components/ThaiText';
import { Typography } from '../../../components/Typography';
import { LargeWord } from '../../../components/words/LargeWord';
import type { CharacterItem } from '../../../domain/practice/items';
import type { ChoiceQuestion } from '../../../domain/practice/steps';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useSetting } from '../../../hooks/useSettings';

const LONG_MEANING_LENGTH = 40;

function WordPrompt({
  question: { item, exerciseType, asksPronunciation },
}: {
  question: ChoiceQuestion;
}): ReactNode {
  const showRomanization = useSetting('showRomanization');
  const revealsAnswer = exerciseType === 'tone' || asksPronunciation;
  return (
    <>
      {exerciseType === 'reverse' ? (
        <Typography
          variant={item.meaning.length > LONG_MEANING_LENGTH ? 'heading' : 'display'}
          className="mb-1 text-center"
        >
          {item.meaning}
        </Typography>
      ) : (
        <LargeWord thai={item.thai} className="text-center" />
      )}
      {showRomanization && !revealsAnswer && item.romanization !== null && (
        <Typography color="secondary" className="mb-2 text-center">
          {item.romanization}
        </Typography>
      )}
    </>
  );
}

function NamePrompt({ item }: { item: CharacterItem }): ReactNode {
  const isShortScreen = useIsShortScreen();
  const { pictureName, name, meaning } = item.character;
  return (
    <View className="items-center gap-2">
      {pictureName && <Picture name={pictureName} size={isShortScreen ? 52 : 96} />}
      <View className="items-center">
        <Typography variant="display">{name}</Typography>
        <Typography color="secondary">{meaning}</Typography>
      </View>
      <SpeakerButton item={item} autoplays />
    </View>
  );
}

export function ChoicePrompt({ question }: { question: ChoiceQuestion }): ReactNode {
  const isShortScreen = useIsShortScreen();
  const { item, exerciseType } = question;
  if (item.itemType === 'word') {
    return <WordPrompt question={question} />;
  }
  if (exerciseType === 'reverse') {
    return <NamePrompt item={item} />;
  }
  if (exerciseType === 'fonts') {
    return (
      <View className="w-44 self-center rounded-card bg-inverse">
        <ThaiText
          size="compactGlyph"
          font="sign"
          color="on-inverse"
          isFixedSize
          className="text-center"
        >
          {item.thai}
        </ThaiText>
      </View>
    );
  }
  return (
    <ThaiText size={isShortScreen ? 'compactGlyph' : 'glyph'} isFixedSize className="text-center">
      {item.thai}
    </ThaiText>
  );
}
