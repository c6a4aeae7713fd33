import { parseSamples, selectSplit } from './samples';

describe('parseSamples', () => {
  it('converts coordinate pairs to points and skips blank lines', () => {
    expect(parseSamples('{"glyph":"ก","writer":"a","strokes":[[[0.1,0.2]]]}\r\n\n')).toEqual([
      { glyph: 'ก', writer: 'a', strokes: [[{ x: 0.1, y: 0.2 }]] },
    ]);
  });

  it.each(['hello', '{"glyph":"ก"}', '{"glyph":"A","strokes":[]}'])(
    'names the line of %s',
    line => {
      expect(() => parseSamples(`\n${line}`)).toThrow('Invalid sample on line 2');
    },
  );
});

describe('selectSplit', () => {
  const samples = [...'ebadcb'].map(writer => ({ glyph: 'ก', writer, strokes: [] }));

  it.each([
    ['held-out', 'ebb'],
    ['tuning', 'adc'],
    ['all', 'ebadcb'],
  ])('selects whole writers for %s', (split, writers) => {
    expect(selectSplit(samples, split).map(sample => sample.writer)).toEqual([...writers]);
  });
});
