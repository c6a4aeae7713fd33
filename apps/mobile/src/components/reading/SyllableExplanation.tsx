import type { Syllable } from '@akson/thai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CLASS_LABELS, TONE_LABELS } from '../../domain/reading/labels';
import {
  explainTone,
  listSyllableParts,
  type SyllablePart,
} from '../../domain/reading/syllableParts';
import { joinLabels } from '../../lib/format';
import { useStackNavigation } from '../../navigation/routes';
import { Badge } from '../Badge';
import { ClassBadge } from '../characters/ClassBadge';
import { GlyphTile } from '../characters/Glyph';
import { Icon } from '../Icon';
import { PressableSurface } from '../PressableSurface';
import { Row } from '../Row';
import { Typography } from '../Typography';
import { ToneContour } from './ToneContour';

function PartRow({ part, syllable }: { part: SyllablePart; syllable: Syllable }): ReactNode {
  const navigation = useStackNavigation();
  const { glyph, sound, role, characterId, decides } = part;
  const badgeTitles = {
    class: CLASS_LABELS[syllable.consonantClass],
    ending: syllable.ending === 'live' ? 'Live' : 'Dead',
  };
  const row = (
    <Row title={sound} caption={role} leading={<GlyphTile glyph={glyph} />}>
      {decides === 'class' && <ClassBadge consonantClass={syllable.consonantClass} />}
      {decides === 'ending' && <Badge title={badgeTitles.ending} />}
    </Row>
  );
  if (characterId === undefined) {
    return row;
  }
  return (
    <PressableSurface
      label={joinLabels(glyph, sound, role, decides && badgeTitles[decides])}
      onPress={() => navigation.navigate('CharacterDetail', { characterId })}
    >
      {row}
    </PressableSurface>
  );
}

function ToneCard({ syllable }: { syllable: Syllable }): ReactNode {
  const navigation = useStackNavigation();
  const title = `${TONE_LABELS[syllable.tone]} tone`;
  const sentences = explainTone(syllable);
  return (
    <PressableSurface
      label={[title, ...sentences, 'Open the tone rules'].join('. ')}
      onPress={() => navigation.navigate('ToneRules')}
      className="mt-3 flex-row items-center gap-4 rounded-card bg-muted py-3.5 pl-4 pr-3"
    >
      <ToneContour tone={syllable.tone} width={58} />
      <View className="flex-1 gap-0.5">
        <Typography variant="heading">{title}</Typography>
        {sentences.map(sentence => (
          <Typography key={sentence} variant="caption" color="secondary">
            {sentence}
          </Typography>
        ))}
      </View>
      <Icon icon={ChevronRight} size={20} color="tertiary" />
    </PressableSurface>
  );
}

export function SyllableExplanation({ syllable }: { syllable: Syllable }): ReactNode {
  return (
    <View>
      {listSyllableParts(syllable).map((part, index) => (
        <PartRow key={index} part={part} syllable={syllable} />
      ))}
      <ToneCard syllable={syllable} />
    </View>
  );
}
