import { mkdirSync } from 'node:fs';
import path from 'node:path';

import chunk from 'lodash/chunk';
import union from 'lodash/union';
import sharp from 'sharp';

import {
  getStrokeTemplate,
  TEMPLATE_CODE_POINTS,
  VOWEL_FORM_GLYPHS,
} from '../../apps/mobile/src/data/strokes';
import type { Stroke, StrokeTemplate } from '../../apps/mobile/src/data/strokes/types';
import { type FontOutlines, readFontOutlines } from './fontOutlines';
import { renderFontGlyph, renderGrid, renderStrokes } from './templateSvg';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/contact-sheet');
const COLUMN_COUNT = 5;
const CELLS_PER_PAGE = 20;
const CELL_SIZE = 400;
const ARROW_SPACING = 0.3;
const INK_WIDTH = 0.04;
const CENTER_LINE_WIDTH = 0.01;
const COLORS = {
  ink: '#191919',
  font: '#d4d4d8',
  guide: '#b4b4bc',
  arrow: '#c8321e',
  start: '#157a4a',
};

function renderGuides({ baselineY, bodyHeightY, placeholder }: StrokeTemplate): string {
  const circle = placeholder
    ? `<circle cx="${placeholder.center.x}" cy="${placeholder.center.y}" r="${placeholder.radius}"
        stroke-width="0.01" stroke-dasharray="0.02"/>`
    : '';
  return `<g fill="none" stroke="${COLORS.guide}" stroke-width="0.002">
    <rect width="1" height="1" stroke-width="0.006"/>
    <path d="M0 ${baselineY}H1M0 ${bodyHeightY}H1"/>${circle}
  </g>`;
}

function renderArrows(stroke: Stroke): string {
  let arrows = '';
  let distanceToArrow = ARROW_SPACING / 3;
  for (let index = 1; index < stroke.length; index++) {
    const { x, y } = stroke[index];
    const deltaX = x - stroke[index - 1].x;
    const deltaY = y - stroke[index - 1].y;
    distanceToArrow -= Math.hypot(deltaX, deltaY);
    if (distanceToArrow <= 0) {
      const degrees = (Math.atan2(deltaY, deltaX) * 180) / Math.PI;
      arrows += `<path d="M0.02 0L-0.02 0.018V-0.018Z" fill="${COLORS.arrow}"
        transform="translate(${x} ${y}) rotate(${degrees})"/>`;
      distanceToArrow = ARROW_SPACING;
    }
  }
  return arrows;
}

function renderStartDot([start]: Stroke, strokeIndex: number): string {
  return `<g transform="translate(${start.x} ${start.y}) scale(0.003)">
    <circle r="10" fill="${COLORS.start}"/>
    <text y="5" font-size="14" font-family="sans-serif" text-anchor="middle"
      fill="white">${strokeIndex + 1}</text>
  </g>`;
}

function renderOverlayCell(template: StrokeTemplate, outlines: FontOutlines): string {
  return [
    renderGuides(template),
    renderFontGlyph(template.glyph, outlines, COLORS.font),
    renderStrokes(template.strokes, COLORS.ink, CENTER_LINE_WIDTH),
    ...template.strokes.map(renderArrows),
    ...template.strokes.map(renderStartDot),
  ].join('');
}

function renderInkCell(template: StrokeTemplate): string {
  return renderGuides(template) + renderStrokes(template.strokes, COLORS.ink, INK_WIDTH);
}

async function writePage(fileName: string, cells: string[]): Promise<void> {
  await sharp(renderGrid(cells, COLUMN_COUNT, CELL_SIZE)).toFile(
    path.join(OUTPUT_DIRECTORY, fileName),
  );
}

async function generateContactSheet(): Promise<void> {
  const templates = union(TEMPLATE_CODE_POINTS, VOWEL_FORM_GLYPHS).map(getStrokeTemplate);
  const outlines = readFontOutlines();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [index, page] of chunk(templates, CELLS_PER_PAGE).entries()) {
    await writePage(
      `overlay-${index + 1}.png`,
      page.map(template => renderOverlayCell(template, outlines)),
    );
    await writePage(`ink-${index + 1}.png`, page.map(renderInkCell));
  }
  console.log(`Wrote ${templates.length} templates to ${OUTPUT_DIRECTORY}`);
}

generateContactSheet();
