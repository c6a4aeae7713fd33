import * as z from 'zod/mini';

import { hasStrokeTemplate } from '../../apps/mobile/src/data/strokes';
import type { Stroke } from '../../apps/mobile/src/data/strokes/types';

export const SPLITS = ['all', 'tuning', 'held-out'];
const HELD_OUT_INTERVAL = 3;

const sampleSchema = z.object({
  glyph: z.string().check(z.refine(hasStrokeTemplate, 'No stroke template')),
  writer: z._default(z.string(), ''),
  strokes: z.array(z.array(z.tuple([z.number(), z.number()]))),
});

export interface HandwritingSample {
  glyph: string;
  writer: string;
  strokes: Stroke[];
}

function parseSample(line: string, lineNumber: number): HandwritingSample {
  try {
    const { glyph, writer, strokes } = sampleSchema.parse(JSON.parse(line));
    return { glyph, writer, strokes: strokes.map(stroke => stroke.map(([x, y]) => ({ x, y }))) };
  } catch (error) {
    const reason = error instanceof z.core.$ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid sample on line ${lineNumber}: ${reason}`);
  }
}

/** Parses JSON Lines of `{glyph, writer, strokes: [[[x, y], ...], ...]}`. */
export function parseSamples(text: string): HandwritingSample[] {
  return text
    .split('\n')
    .flatMap((line, index) => (line.trim() ? parseSample(line, index + 1) : []));
}

/** Of the writers in sorted order, the second, fifth, eighth and so on are held out. */
export function selectSplit(samples: HandwritingSample[], split: string): HandwritingSample[] {
  const writers = [...new Set(samples.map(sample => sample.writer))].sort();
  return samples.filter(({ writer }) => {
    const isHeldOut = writers.indexOf(writer) % HELD_OUT_INTERVAL === 1;
    return split === 'all' || split === (isHeldOut ? 'held-out' : 'tuning');
  });
}
