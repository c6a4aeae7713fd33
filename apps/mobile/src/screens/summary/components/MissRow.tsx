import type { ReactNode } from 'react';
import { GlyphTile } from '../../../components/characters/Glyph';
import { MasteryRing } from '../../../components/characters/MasteryRing';
import { LinkRow, Row } from '../../../components/Row';
import type { Result } from '../../../domain/practice/sessionState';
import { useCharacterMastery } from '../../../hooks/useProgress';
import { joinLabels } from '../../../lib/format';
import { useStackNavigation } from '../../../navigation/routes';

export function MissRow({ question, answer: { mistakenFor } }: Result): ReactNode {
  const navigation = useStackNavigation();
  const masteryById = useCharacterMastery();
  const caption = mistakenFor
    ? `You ${question.kind === 'drawing' ? 'wrote' : 'chose'} ${mistakenFor.label}`
    : undefined;

  if (question.kind === 'conceptCheck') {
    return <Row title={question.concept.title} caption={question.concept.check.explanation} />;
  }
  const { item } = question;
  switch (item.itemType) {
    case 'sign':
      return (
        <Row title={item.sign.name} caption={caption} leading={<GlyphTile glyph={item.thai} />} />
      );
    case 'word':
      return (
        <LinkRow
          title={`${item.thai}  ${item.meaning}`}
          caption={caption}
          onPress={() => navigation.navigate('WordDetail', { wordId: item.itemId })}
        />
      );
    case 'character':
      return (
        <LinkRow
          title={item.character.name}
          caption={caption ?? item.meaning}
          label={joinLabels(item.thai, item.character.name, caption ?? item.meaning)}
          leading={<MasteryRing glyph={item.thai} mastery={masteryById?.[item.itemId]} />}
          onPress={() =>
            mistakenFor?.itemId
              ? navigation.navigate('Comparison', {
                  characterIds: [item.itemId, mistakenFor.itemId],
                })
              : navigation.navigate('CharacterDetail', { characterId: item.itemId })
          }
        />
      );
  }
}
