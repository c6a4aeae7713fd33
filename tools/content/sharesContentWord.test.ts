import { sharesContentWord } from './sharesContentWord';

describe('sharesContentWord', () => {
  it('matches any sense, regardless of case', () => {
    expect(sharesContentWord('Westerner; guava', 'foreigner; westerner')).toBe(true);
  });

  it('matches inflected forms of one stem', () => {
    expect(sharesContentWord('surprised', 'surprise')).toBe(true);
  });

  it('ignores a shared stop word', () => {
    expect(sharesContentWord('to eat', 'to walk')).toBe(false);
  });

  it('compares stop words when the meaning has no other word', () => {
    expect(sharesContentWord('in', 'in; inside')).toBe(true);
  });

  it('ignores a parenthesized note', () => {
    expect(sharesContentWord('to eat (polite)', 'polite')).toBe(false);
  });
});
