import {
  getStrokeTemplate,
  TEMPLATE_CODE_POINTS,
  VOWEL_FORM_GLYPHS,
} from '../../apps/mobile/src/data/strokes';
import type { Stroke } from '../../apps/mobile/src/data/strokes/types';
import { divideStroke } from '../../apps/mobile/src/domain/handwriting/geometry';
import { gradeDrawing } from '../../apps/mobile/src/domain/handwriting/gradeDrawing';
import type { Drawing, DrawingMode } from '../../apps/mobile/src/domain/handwriting/types';
import { createRandomSource } from './random';
import { createLine } from './scribbles';
import { simulateTracing, simulateWriting } from './simulatedWriting';
import { getConfusableGlyphs } from './trials';

/** The Hermes command line has `print` in place of `console`. */
declare function print(text: string): void;

const ROUND_COUNT = 5;
const CONSONANTS = TEMPLATE_CODE_POINTS.filter(glyph => /[ก-ฮ]/.test(glyph));

const random = createRandomSource(1);
const rows: [label: string, roundMilliseconds: number[]][] = [];

function writeGlyph(glyph: string): Stroke[] {
  return simulateWriting(getStrokeTemplate(glyph).strokes, random);
}

function writeDensely(glyph: string, pointCount: number): Stroke[] {
  const strokes = writeGlyph(glyph);
  return strokes.map(stroke => divideStroke(stroke, Math.round(pointCount / strokes.length)));
}

function createDrawings(
  glyphs: string[],
  mode: DrawingMode,
  createInk: (glyph: string) => Stroke[],
): Drawing[] {
  return glyphs.map(glyph => ({ glyph, strokes: createInk(glyph), mode, strictness: 'normal' }));
}

/** The clock has a resolution of 1 ms, so each measurement is the mean over `drawings`. */
function measureRound(drawings: Drawing[]): number {
  const startTime = Date.now();
  drawings.forEach(gradeDrawing);
  return (Date.now() - startTime) / drawings.length;
}

function addRow(label: string, drawings: Drawing[]): void {
  rows.push([label, Array.from({ length: ROUND_COUNT }, () => measureRound(drawings))]);
}

const [coldDrawing] = createDrawings(['ก'], 'free', writeGlyph);
rows.push(['First call, without prepareGrader', [measureRound([coldDrawing])]]);

const freeDrawings = createDrawings(CONSONANTS, 'free', writeGlyph);
rows.push(['First call for each consonant', [measureRound(freeDrawings)]]);
addRow('Consonant, free draw', freeDrawings);
addRow(
  'Consonant, trace',
  createDrawings(CONSONANTS, 'trace', glyph =>
    simulateTracing(getStrokeTemplate(glyph).strokes, random),
  ),
);
addRow(
  'Wrong consonant, free draw',
  createDrawings(CONSONANTS, 'free', glyph => writeGlyph(getConfusableGlyphs(glyph)[0] ?? 'ก')),
);
addRow('Vowel form, free draw', createDrawings(VOWEL_FORM_GLYPHS, 'free', writeGlyph));
addRow('Longest vowel form, free draw', createDrawings(Array(10).fill('เ◌ือะ'), 'free', writeGlyph));
addRow(
  'Longest vowel form, 60 random lines',
  createDrawings(['เ◌ือะ'], 'free', () => Array.from({ length: 60 }, () => createLine(random))),
);
for (const pointCount of [1000, 10000, 100000]) {
  addRow(
    `${pointCount} points, free draw`,
    createDrawings(CONSONANTS.slice(0, 8), 'free', glyph => writeDensely(glyph, pointCount)),
  );
}
print(JSON.stringify(rows));
