import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GlyphTile } from '../../../components/characters/Glyph';
import { PressableSurface } from '../../../components/PressableSurface';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { findCharacterByGlyph } from '../../../data/characters';
import type { Character } from '../../../data/characters/types';
import { listLookAlikes } from '../../../data/confusables';
import { useStackNavigation } from '../../../navigation/routes';

/** A character's look-alikes, its shape in other fonts, and its form before a last consonant. */
export function RelatedForms({ character }: { character: Character }): ReactNode {
  const navigation = useStackNavigation();
  const { id, glyph, closedForm } = character;
  const lookAlikes = compact(listLookAlikes(glyph).map(findCharacterByGlyph));
  // The sign and handwriting fonts have no ◌, so อ carries the vowels and marks, as in their names.
  const specimen = glyph.replace('◌', 'อ');
  return (
    <>
      <View className="flex-row flex-wrap gap-x-7 gap-y-4">
        {lookAlikes.length > 0 && (
          <Section title="Looks like">
            <View className="max-w-80 flex-row flex-wrap gap-2">
              {lookAlikes.map(other => (
                <PressableSurface
                  key={other.id}
                  label={`Compare with ${other.glyph}, ${other.name}`}
                  onPress={() =>
                    navigation.navigate('Comparison', { characterIds: [id, other.id] })
                  }
                >
                  <GlyphTile glyph={other.glyph} />
                </PressableSurface>
              ))}
            </View>
          </Section>
        )}
        <Section title="On signs, by hand">
          <View className="flex-row gap-2">
            <GlyphTile glyph={specimen} font="sign" />
            <GlyphTile glyph={specimen} font="handwriting" />
          </View>
        </Section>
      </View>
      {closedForm && (
        <Section title="Before a last consonant">
          <View className="flex-row items-center gap-3">
            <GlyphTile glyph={closedForm.glyph ?? '◌◌'} />
            <Typography className="flex-1">
              {closedForm.glyph ? 'It changes shape' : 'It is not written'}, as in{' '}
              {closedForm.exampleWord}
            </Typography>
          </View>
        </Section>
      )}
    </>
  );
}
