import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../components/characters/Glyph';
import { Picture } from '../../../components/Picture';
import { PressableSurface } from '../../../components/PressableSurface';
import { ToneContour } from '../../../components/reading/ToneContour';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Typography } from '../../../components/Typography';
import { getDefinition, type Item, type WordItem } from '../../../domain/practice/items';
import { describeToneRule } from '../../../domain/reading/labels';
import { readWord } from '../../../domain/reading/readWord';
import { useSetting } from '../../../hooks/useSettings';
import { useStackNavigation } from '../../../navigation/routes';

export function AnswerTile({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="h-14 w-14 items-center justify-center rounded-control bg-surface">
      {children}
    </View>
  );
}

function AnswerText({ title, caption }: { title: string; caption: string }): ReactNode {
  return (
    <View className="flex-1">
      <Typography variant="heading" numberOfLines={2} className="-my-0.5">
        {title}
      </Typography>
      <Typography variant="caption" color="secondary" numberOfLines={2}>
        {caption}
      </Typography>
    </View>
  );
}

/** The right answer, as the content of a FeedbackPanel. */
export function ItemAnswer({ item }: { item: Item }): ReactNode {
  const showRomanization = useSetting('showRomanization');
  if (item.itemType === 'word') {
    const title =
      showRomanization && item.romanization ? `${item.thai}  ${item.romanization}` : item.thai;
    return (
      <>
        <AnswerText title={title} caption={item.meaning} />
        <SpeakerButton item={item} label="Play answer" autoplays isPlain />
      </>
    );
  }
  const { soundHint } = getDefinition(item);
  const pictureName = item.itemType === 'character' ? item.character.pictureName : null;
  return (
    <>
      <AnswerTile>
        {pictureName ? (
          <Picture name={pictureName} size={38} />
        ) : (
          <Glyph glyph={item.thai} boxSize={58} />
        )}
      </AnswerTile>
      <AnswerText
        title={`${pictureName ? `${item.thai}  ` : ''}${item.romanization}`}
        caption={soundHint}
      />
      <SpeakerButton item={item} label="Play answer" autoplays isPlain />
    </>
  );
}

export function ToneAnswer({ item }: { item: WordItem }): ReactNode {
  const navigation = useStackNavigation();
  const reading = readWord(item.word);
  if (reading === null) {
    return <ItemAnswer item={item} />;
  }
  const [{ tone, toneRule }] = reading.syllables;
  const title =
    reading.basis === 'checked'
      ? `${reading.romanization} · ${item.meaning}`
      : `${reading.romanization}, going by the spelling`;
  return (
    <>
      <PressableSurface label="Tone rules" onPress={() => navigation.navigate('ToneRules')}>
        <AnswerTile>
          <ToneContour tone={tone} width={32} />
          <Typography variant="badge" color="secondary">
            Rules
          </Typography>
        </AnswerTile>
      </PressableSurface>
      <AnswerText title={title} caption={`${describeToneRule(toneRule)} = ${tone} tone`} />
      <SpeakerButton item={item} label="Play answer" autoplays isPlain />
    </>
  );
}
