import difference from 'lodash/difference';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import uniq from 'lodash/uniq';

import { getHandwrittenForms } from '../../data/handwrittenForms';
import { getStrokeTemplate, TEMPLATE_CODE_POINTS, VOWEL_FORM_GLYPHS } from '../../data/strokes';
import { PLACEHOLDER } from '../../data/strokes/glyphLayout';
import type { Stroke } from '../../data/strokes/types';
import { truncateStrokes } from './geometry';
import { compareHistograms } from './histogram';
import { createGeometricForms, createScribbleForms } from './rejectedForms';
import { describeShape, mirrorShape, type Shape } from './shape';

/** U+0E3A is a dot, which has no shape to recognize. */
export const PHINTHU = 'ฺ';

/** Glyphs that differ only by size or position, and therefore never compete. */
const EQUIVALENT_GLYPHS = [
  ['า', 'ๅ'],
  ['ํ', '๐'],
  ['็', '๘'],
];

/** The fractions of a template's length at which its unfinished variants end. */
const UNFINISHED_FRACTIONS = [0.75, 0.62, 0.5, 0.35];
/** A variant nearer than this to its template is the same shape, as a mirrored ๐ is. */
const MINIMUM_VARIANT_DISTANCE = 0.2;

/** A shape that ink is compared with: `glyph` written properly or with a typical fault. */
export interface Reference {
  /** Empty for a scribble or a geometric figure. */
  glyph: string;
  kind: 'wellFormed' | 'mirrored' | 'unfinished' | 'scribble' | 'offShape';
  shape: Shape;
}

function createReference(glyph: string, kind: Reference['kind'], strokes: Stroke[]): Reference {
  return { glyph, kind, shape: describeShape(strokes) };
}

/** Removes the placeholder from a glyph that has one code point, so that "◌า" and "า" are equal. */
export function getCanonicalGlyph(glyph: string): string {
  const codePoints = glyph.replace(PLACEHOLDER, '');
  return codePoints.length === 1 ? codePoints : glyph;
}

const getOwnReferences = memoize((glyph: string): Reference[] =>
  [getStrokeTemplate(glyph).strokes, ...getHandwrittenForms(glyph)].map(strokes =>
    createReference(glyph, 'wellFormed', strokes),
  ),
);

/** Returns the shapes that are accepted for a canonical glyph. The first is its stroke template. */
export const getAcceptedReferences = memoize((glyph: string): Reference[] => {
  const equivalentGlyphs = EQUIVALENT_GLYPHS.find(glyphs => glyphs.includes(glyph)) ?? [];
  return uniq([glyph, ...equivalentGlyphs]).flatMap(other => getOwnReferences(other));
});

/** Returns the accepted shapes of every glyph, and the forms that are no glyph. */
export const getAllReferences = once((): Reference[] => {
  const glyphs = uniq([...TEMPLATE_CODE_POINTS, ...VOWEL_FORM_GLYPHS.map(getCanonicalGlyph)]);
  return [
    ...glyphs.filter(glyph => glyph !== PHINTHU).flatMap(glyph => getOwnReferences(glyph)),
    ...createScribbleForms().map(strokes => createReference('', 'scribble', strokes)),
    ...createGeometricForms().map(strokes => createReference('', 'offShape', strokes)),
  ];
});

/** Returns the shapes that a canonical glyph can be mistaken for. */
export const getCompetitorReferences = memoize((glyph: string): Reference[] =>
  difference(getAllReferences(), getAcceptedReferences(glyph)),
);

function listUnfinishedForms(glyph: string): Stroke[][] {
  const { strokes, parts } = getStrokeTemplate(glyph);
  const omittedIndexLists = [
    ...strokes.map((_, index) => [index]),
    ...parts.map(part => part.strokeIndices).filter(indices => indices.length > 1),
  ];
  return [
    ...UNFINISHED_FRACTIONS.map(fraction => truncateStrokes(strokes, fraction)),
    ...omittedIndexLists.map(indices => strokes.filter((_, index) => !indices.includes(index))),
  ].filter(form => form.length > 0);
}

/** Returns the mirrored and unfinished variants of a canonical glyph. */
export const getFaultyReferences = memoize((glyph: string): Reference[] => {
  const shapes = getOwnReferences(glyph).map(reference => reference.shape);
  const [template] = shapes;
  const mirroredShapes = [
    ...shapes.map(shape => mirrorShape(shape, 'x')),
    mirrorShape(template, 'y'),
  ];
  return [
    ...mirroredShapes.map((shape): Reference => ({ glyph, kind: 'mirrored', shape })),
    ...listUnfinishedForms(glyph).map(strokes => createReference(glyph, 'unfinished', strokes)),
  ].filter(
    ({ shape }) =>
      compareHistograms(shape.histogram, template.histogram) > MINIMUM_VARIANT_DISTANCE,
  );
});
