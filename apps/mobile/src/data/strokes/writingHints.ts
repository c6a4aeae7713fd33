import { findCombiningMark, PLACEHOLDER } from './glyphLayout';
import { getStrokeTemplate } from './index';
import type { TemplatePart } from './types';

/** Each key lists the code points that share the value. ◌ only keeps the marks legible. */
type PhraseTable = Record<string, string>;

const STROKE_COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven'];

const HEAD_POSITIONS: PhraseTable = {
  'ข ฃ ฆ ช ซ ฑ ท น บ ป พ ฟ ม ย ษ ห ฬ ฯ ๆ ๚ ◌ู ◌้': 'at the top left',
  'ค ฅ ด ต ถ ผ ฝ ฤ ศ อ': 'inside the letter',
  'ภ ฦ': 'outside the letter',
  'ฌ ญ ฎ ฏ ณ': 'on the left leg',
  'จ ฉ ฐ ฒ ฮ': 'halfway up on the left',
  'ล ส ◌๊ ◌์ ๓ ๖ ๗ ๙': 'at the bottom left',
  'ร ว เ แ โ ใ ไ': 'at the bottom',
  'ง ◌ุ': 'at the top',
  'ะ ◌ั': 'on the left',
  '๘ ◌็': 'on the right',
  '๑ ๒ ๔ ๕': 'in the middle',
  '๛': 'inside the spiral',
};

const HEADLESS_STARTS: PhraseTable = {
  ก: 'Start at the bottom left and go up: this letter has no head.',
  ธ: 'Start at the top of the short left stem and go down: this letter has no head.',
  'า ๅ': 'Start at the hook on the left, curve over the top and go down.',
  ำ: 'Start with the small circle, which sits above the consonant.',
  '◌ิ ◌ี ◌ึ ◌ื': 'Start at the right end of the base, go left, then arch back over.',
  '◌่': 'Draw a short line from top to bottom.',
  '◌๋': 'Draw a small cross, with either line first.',
  '◌ํ': 'Draw a small circle above the consonant.',
  '◌ฺ': 'Put a dot under the consonant.',
  '◌๎': 'Start at the top right and make two curves on the way down.',
  '๐': 'Start at the top and circle anticlockwise.',
  '๏': 'Draw a circle with a smaller one inside it.',
  '฿': 'Write a capital B, then add a short line above and below it.',
};

const STROKE_ORDERS: PhraseTable = {
  'ญ ฐ': 'the body, then the foot',
  'ศ ส ๙': 'the body, then the tail',
  ษ: 'the body, then the inner part',
  ะ: 'the upper one first',
  'แ ๚': 'the left one first',
  ำ: 'the circle, then า',
  '◌ี': 'the arch, then the short line',
  '◌ึ': 'the arch, then the circle',
  '◌ื': 'the arch, then the two short lines',
};

function findPhrase(table: PhraseTable, codePoint: string): string | undefined {
  return Object.entries(table).find(([codePoints]) => codePoints.includes(codePoint))?.[1];
}

function describeStart({ codePoint, firstLoop }: TemplatePart): string | undefined {
  return firstLoop
    ? `Start at the head, the loop ${findPhrase(HEAD_POSITIONS, codePoint)}, and circle ${firstLoop}.`
    : findPhrase(HEADLESS_STARTS, codePoint);
}

function formatStrokeCount(strokeCount: number): string {
  return `${STROKE_COUNT_WORDS[strokeCount - 1]} ${strokeCount === 1 ? 'stroke' : 'strokes'}`;
}

function formatPart({ codePoint }: TemplatePart): string {
  return findCombiningMark(codePoint) ? PLACEHOLDER + codePoint : codePoint;
}

/** Returns two sentences for learners. Throws if `glyph` has no stroke template. */
export function getWritingHint(glyph: string): string {
  const { parts, strokes } = getStrokeTemplate(glyph);
  const strokeCountText = formatStrokeCount(strokes.length);
  if (parts.length > 1) {
    return `Write ${parts.map(formatPart).join(', then ')}. ${strokeCountText} in all.`;
  }
  const strokeOrder = findPhrase(STROKE_ORDERS, parts[0].codePoint);
  return `${describeStart(parts[0])} ${strokeCountText}${strokeOrder ? `: ${strokeOrder}` : ''}.`;
}
