import { romanizeWord } from '@akson/thai';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Picture } from '../../../components/Picture';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { ThaiText } from '../../../components/ThaiText';
import { Typography } from '../../../components/Typography';
import { getItemNoun } from '../../../domain/practice/labels';
import type { DrawingQuestion } from '../../../domain/practice/steps';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useSetting } from '../../../hooks/useSettings';

const SHORT_WORD_LENGTH = 8;

interface DrawingPromptProps {
  question: DrawingQuestion;
  /** The characters of a word that the learner has submitted. */
  writtenText: string;
}

/** Has a fixed height, so that the canvas stays still while the word grows. Long text scrolls. */
function WordPrompt({
  question: { item, exerciseType, hasSharedMeaning },
  writtenText,
}: DrawingPromptProps): ReactNode {
  const showRomanization = useSetting('showRomanization');
  const isShortScreen = useIsShortScreen();
  const optionalRomanization = showRomanization ? item.romanization : null;
  const romanization = hasSharedMeaning
    ? (item.romanization ?? romanizeWord(item.thai))
    : optionalRomanization;
  const thai = exerciseType === 'trace' ? item.thai : writtenText;
  return (
    <View className={isShortScreen ? 'h-16' : 'h-20'}>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        contentContainerClassName="grow flex-row flex-wrap content-center items-center gap-x-3"
      >
        {thai !== '' && (
          <ThaiText
            size={item.thai.length > SHORT_WORD_LENGTH ? 'small' : 'large'}
            isFixedSize
            className="shrink"
          >
            {thai}
          </ThaiText>
        )}
        <View className="shrink">
          <Typography variant="heading">{item.meaning}</Typography>
          {romanization !== null && <Typography color="secondary">{romanization}</Typography>}
        </View>
      </ScrollView>
    </View>
  );
}

export function DrawingPrompt({ question, writtenText }: DrawingPromptProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  const { item, exerciseType } = question;
  const pictureName = item.itemType === 'character' ? item.character.pictureName : null;
  return (
    <View
      role="group"
      aria-label="Question"
      className={clsx('flex-row items-center gap-3', !isShortScreen && 'pt-3')}
    >
      <View className="flex-1">
        <Typography variant="label" color="tertiary" role="heading">
          {exerciseType === 'trace' ? `Trace the ${getItemNoun(item)}` : 'Write from memory'}
        </Typography>
        {item.itemType === 'word' ? (
          <WordPrompt question={question} writtenText={writtenText} />
        ) : (
          <View className={clsx(!isShortScreen && 'pb-2 pt-1')}>
            <Typography variant="display">{item.romanization ?? ''}</Typography>
            <Typography color="secondary">{item.meaning}</Typography>
          </View>
        )}
      </View>
      {pictureName && <Picture name={pictureName} size={48} />}
      <SpeakerButton item={item} autoplays />
    </View>
  );
}
