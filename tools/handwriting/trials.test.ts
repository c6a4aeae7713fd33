import { getStrokeTemplate } from '../../apps/mobile/src/data/strokes';
import { formatAcceptance, runTrials } from './trials';

describe('runTrials', () => {
  const { strokes } = getStrokeTemplate('ล');
  const trials = runTrials([
    { glyph: 'ล', writer: 'a', strokes },
    { glyph: 'ส', writer: 'a', strokes },
    { glyph: 'ก', writer: 'a', strokes: getStrokeTemplate('ก').strokes },
  ]);

  it.each([
    ['right', '66.7 / 66.7'],
    ['confusable', '25.0 / 25.0'],
  ])('counts a mislabeled sample in the rate of %s trials', (kind, rates) => {
    expect(formatAcceptance(trials.filter(trial => trial.kind === kind))).toBe(rates);
  });
});
