import { execFileSync } from 'node:child_process';

import sharp from 'sharp';

import {
  getStrokeTemplate,
  TEMPLATE_CODE_POINTS,
  VOWEL_FORM_GLYPHS,
} from '../../apps/mobile/src/data/strokes';
import { computeGlyphLayout } from '../../apps/mobile/src/data/strokes/glyphLayout';
import type { Stroke } from '../../apps/mobile/src/data/strokes/types';
import type { FontOutlines } from './fontOutlines';
import { renderFontGlyph, renderGrid, renderStrokes } from './templateSvg';

const RASTER_SIZE = 200;
// In font units. Sarabun's stems are 85 wide.
const CENTER_LINE_WIDTH = 10;
const COVERAGE_WIDTH = 120;
const MINIMUM_PRECISION = 0.98;
const MINIMUM_COVERAGE = 0.95;

/** fontkit is an ES module, which Jest's CommonJS runtime cannot load. */
function readOutlinesInSubprocess(): FontOutlines {
  const expression = "JSON.stringify(require('./fontOutlines').readFontOutlines())";
  const stdout = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', expression], {
    cwd: __dirname,
    encoding: 'utf8',
  });
  return JSON.parse(stdout);
}

const outlines = readOutlinesInSubprocess();

function rasterizeCell(cell: string): Promise<Buffer> {
  return sharp(renderGrid([cell], 1, RASTER_SIZE))
    .extractChannel('red')
    .raw()
    .toBuffer();
}

/** Returns the fraction of the dark pixels of `subject` that are also dark in `mask`. */
function measureOverlap(subject: Buffer, mask: Buffer): number {
  const maskPixels = mask.filter((_, index) => subject[index] < 128);
  return maskPixels.filter(value => value < 128).length / maskPixels.length;
}

async function compareWithFont(
  glyph: string,
  strokes: Stroke[],
): Promise<{ precision: number; coverage: number }> {
  const [{ scale }] = computeGlyphLayout(glyph).placements;
  const outline = await rasterizeCell(renderFontGlyph(glyph, outlines, 'black'));
  const centerLine = await rasterizeCell(
    renderStrokes(strokes, 'black', scale * CENTER_LINE_WIDTH),
  );
  const dilatedLine = await rasterizeCell(renderStrokes(strokes, 'black', scale * COVERAGE_WIDTH));
  return {
    precision: measureOverlap(centerLine, outline),
    coverage: measureOverlap(outline, dilatedLine),
  };
}

describe('agreement with Sarabun Regular', () => {
  it.each([...new Set([...TEMPLATE_CODE_POINTS, ...VOWEL_FORM_GLYPHS])])(
    '%s lies on its glyph and covers it',
    async glyph => {
      const { precision, coverage } = await compareWithFont(
        glyph,
        getStrokeTemplate(glyph).strokes,
      );
      expect(precision).toBeGreaterThanOrEqual(MINIMUM_PRECISION);
      expect(coverage).toBeGreaterThanOrEqual(MINIMUM_COVERAGE);
    },
  );

  it('detects the strokes of a confusable letter', async () => {
    const { precision } = await compareWithFont('ด', getStrokeTemplate('ค').strokes);
    expect(precision).toBeLessThan(MINIMUM_PRECISION);
  });

  it('detects a missing tail', async () => {
    const { coverage } = await compareWithFont('ส', getStrokeTemplate('ส').strokes.slice(0, 1));
    expect(coverage).toBeLessThan(MINIMUM_COVERAGE);
  });
});
