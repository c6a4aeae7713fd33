import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getDefinition, type CharacterItem, type SignItem } from '../../domain/practice/items';
import { Badge } from '../Badge';
import { StrokeGuide } from '../drawing/StrokeGuide';
import { Picture } from '../Picture';
import { SpeakerButton } from '../SpeakerButton';
import { ThaiText } from '../ThaiText';
import { Typography } from '../Typography';
import { ClassBadge } from './ClassBadge';
import { GlyphTile } from './Glyph';

interface CharacterCardProps {
  item: CharacterItem | SignItem;
  showsRomanization: boolean;
  /** Must give the stroke guide a height. */
  guideClassName: string;
}

/** A character's picture, names and sound above its stroke guide. */
export function CharacterCard({
  item,
  showsRomanization,
  guideClassName,
}: CharacterCardProps): ReactNode {
  const character = item.itemType === 'character' ? item.character : null;
  const { thaiName } = getDefinition(item);
  return (
    <>
      <View className="flex-row items-center gap-3">
        {character?.pictureName ? (
          <Picture name={character.pictureName} size={48} />
        ) : (
          <GlyphTile glyph={item.thai} />
        )}
        <View className="flex-1">
          <ThaiText>{thaiName}</ThaiText>
          <Typography color="secondary">
            {showsRomanization ? `${item.romanization} · ${item.meaning}` : item.meaning}
          </Typography>
        </View>
        <SpeakerButton item={item} autoplays />
      </View>
      <StrokeGuide glyph={item.thai} className={guideClassName}>
        {character && <ClassBadge consonantClass={character.consonantClass} />}
        {character?.isObsolete && <Badge title="No longer used" />}
      </StrokeGuide>
    </>
  );
}
