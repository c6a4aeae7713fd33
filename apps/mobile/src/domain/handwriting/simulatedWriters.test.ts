import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import times from 'lodash/times';

import { createRandomSource, type RandomSource } from '../../../../../tools/handwriting/random';
import { createScribbles } from '../../../../../tools/handwriting/scribbles';
import {
  distortParts,
  simulateDisplacedWriting,
  simulateTracing,
  simulateWriting,
} from '../../../../../tools/handwriting/simulatedWriting';
import { getStrokeTemplate, TEMPLATE_CODE_POINTS, VOWEL_FORM_GLYPHS } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import { gradeDrawing } from './gradeDrawing';
import type { DrawingMode, Strictness } from './types';

type Simulation = (strokes: Stroke[], random: RandomSource) => Stroke[];

const GLYPHS = [...TEMPLATE_CODE_POINTS, ...VOWEL_FORM_GLYPHS];
const MARKS = [...'ัฺ็่้๊๋์ํ๎'];

function isAccepted(glyph: string, strokes: Stroke[], mode: DrawingMode, strictness: Strictness) {
  return gradeDrawing({ glyph, strokes, mode, strictness }).isCorrect;
}

describe('gradeDrawing with simulated writers', () => {
  it.each<[string, number, DrawingMode, Simulation]>([
    ['careful writing', 0.97, 'free', simulateWriting],
    ['small, off-center and slanted writing', 0.95, 'free', simulateDisplacedWriting],
    ['tracing with a finger', 0.99, 'trace', simulateTracing],
  ])('accepts %s on normal at a rate of at least %d', (_, minimumRate, mode, simulate) => {
    const random = createRandomSource(11);
    const results = GLYPHS.map(glyph =>
      isAccepted(glyph, simulate(getStrokeTemplate(glyph).strokes, random), mode, 'normal'),
    );
    expect(meanBy(results, Number)).toBeGreaterThanOrEqual(minimumRate);
  });

  it.each([...VOWEL_FORM_GLYPHS, ...MARKS])('accepts 95%% of %s with distorted parts', glyph => {
    const random = createRandomSource(12);
    const results = times(20, () =>
      isAccepted(glyph, distortParts(glyph, random).flat(), 'free', 'normal'),
    );
    expect(meanBy(results, Number)).toBeGreaterThanOrEqual(0.95);
  });

  it.each<[string, (parts: Stroke[][]) => Stroke[][]]>([
    ['part', parts => parts],
    ['stroke', parts => parts.flat().map(stroke => [stroke])],
  ])('fails every vowel form that lacks a %s, even on lenient', (_, groupStrokes) => {
    const random = createRandomSource(13);
    const acceptedGlyphs = times(3, () => VOWEL_FORM_GLYPHS)
      .flat()
      .filter(glyph => {
        const groups = groupStrokes(distortParts(glyph, random));
        return groups.some(omitted =>
          isAccepted(glyph, groups.filter(group => group !== omitted).flat(), 'free', 'lenient'),
        );
      });
    expect(acceptedGlyphs).toEqual([]);
  });

  it('fails เ◌ีย without เ wherever ย is split into two strokes', () => {
    const [, body, stem, consonant] = getStrokeTemplate('เ◌ีย').strokes;
    const acceptedIndices = range(5, consonant.length - 5, 2).filter(index => {
      const strokes = [body, stem, consonant.slice(0, index + 1), consonant.slice(index)];
      return isAccepted('เ◌ีย', strokes, 'free', 'lenient');
    });
    expect(acceptedIndices).toEqual([]);
  });

  it('accepts at most 1% of scribbles for consonants and digits on lenient', () => {
    const random = createRandomSource(14);
    const results = TEMPLATE_CODE_POINTS.filter(glyph => /[ก-ฮ๐-๙]/.test(glyph)).flatMap(glyph =>
      createScribbles(random).map(strokes => isAccepted(glyph, strokes, 'free', 'lenient')),
    );
    expect(meanBy(results, Number)).toBeLessThanOrEqual(0.01);
  });
});
