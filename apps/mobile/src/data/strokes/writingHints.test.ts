import { TEMPLATE_CODE_POINTS, VOWEL_FORM_GLYPHS } from './index';
import { getWritingHint } from './writingHints';

describe('getWritingHint', () => {
  it.each([
    ['ถ', 'Start at the head, the loop inside the letter, and circle clockwise. One stroke.'],
    ['ภ', 'Start at the head, the loop outside the letter, and circle anticlockwise. One stroke.'],
    ['ฌ', 'Start at the head, the loop on the left leg, and circle clockwise. One stroke.'],
    ['ก', 'Start at the bottom left and go up: this letter has no head. One stroke.'],
    [
      'แ◌',
      'Start at the head, the loop at the bottom, and circle clockwise. Two strokes: the left one first.',
    ],
    ['◌่', 'Draw a short line from top to bottom. One stroke.'],
    ['เ◌ือะ', 'Write เ, then ◌ื, then อ, then ะ. Seven strokes in all.'],
  ])('describes how to write %s', (glyph, expected) => {
    expect(getWritingHint(glyph)).toBe(expected);
  });

  it('returns two complete sentences for every glyph', () => {
    for (const glyph of [...TEMPLATE_CODE_POINTS, ...VOWEL_FORM_GLYPHS]) {
      expect(getWritingHint(glyph)).toMatch(/^[A-Z][^.]+\. [A-Z][^.]+\.$/);
      expect(getWritingHint(glyph)).not.toContain('undefined');
    }
  });
});
