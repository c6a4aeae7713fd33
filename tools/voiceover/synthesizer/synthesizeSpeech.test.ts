import { measureSpeech } from './measureSpeech';
import { computeRms, convertToSampleCount } from './signal';
import { synthesizeSpeech } from './synthesizeSpeech';

function measureVoicedFrames(romanization: string) {
  return measureSpeech(synthesizeSpeech(romanization)).filter(frame => frame.pitchHz !== null);
}

/** The pitch in hertz at 10, 30, 50, 70 and 90% of `frames`. */
function sampleContour(frames: ReturnType<typeof measureSpeech>): number[] {
  return [0.1, 0.3, 0.5, 0.7, 0.9].map(
    fraction => frames[Math.floor(fraction * frames.length)].pitchHz!,
  );
}

/** The frames at a vowel's level, which a nasal does not reach. */
function measureVowelFrames(romanization: string) {
  return measureSpeech(synthesizeSpeech(romanization)).filter(frame => frame.rms > 0.14);
}

function expectWithin(actual: number[], expected: number[], tolerance: number): void {
  // Values in tolerance are replaced, so that a failure prints only the ones that are not.
  const comparedValues = actual.map((value, index) =>
    Math.abs(value - expected[index]) <= tolerance ? expected[index] : value,
  );
  expect(comparedValues).toEqual(expected);
}

function measurePeak(samples: Float64Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

describe('pitch', () => {
  it.each([
    ['mid tone is nearly level', ['aa', 'ii', 'an'], [135, 132, 130, 128, 123]],
    ['low tone falls from mid to low', ['àa', 'ìi', 'àn'], [124, 115, 110, 106, 103]],
    ['falling tone peaks and then drops', ['âa', 'îi', 'ân'], [164, 172, 167, 146, 119]],
    ['high tone rises from above mid', ['áa', 'íi', 'án'], [142, 141, 146, 156, 165]],
    ['rising tone dips and then climbs', ['ǎa', 'ǐi', 'ǎn'], [122, 112, 111, 120, 148]],
  ])('the %s', (_description, syllables, expectedHz) => {
    for (const syllable of syllables) {
      expectWithin(sampleContour(measureVoicedFrames(syllable)), expectedHz, 6);
    }
  });

  it('gives each syllable of a word its own tone', () => {
    const frames = measureVoicedFrames('àa-áa');

    const [, lowToneHz, , highToneHz] = sampleContour(frames);

    expectWithin([lowToneHz, highToneHz], [107, 146], 4);
  });
});

describe('duration', () => {
  it.each([
    ['an open syllable', 'à', 'àa', [145, 390]],
    ['a syllable that ends in a stop', 'hàk', 'hàak', [140, 320]],
    ['a syllable that ends in a nasal', 'han', 'haan', [145, 325]],
    ['a diphthong', 'ìa', 'ìia', [145, 390]],
  ])('distinguishes short from long in %s', (_description, short, long, expectedMs) => {
    const durationsMs = [short, long]
      .map(measureVowelFrames)
      .map(frames => frames.at(-1)!.timeMs - frames[0].timeMs);

    expectWithin(durationsMs, expectedMs, 20);
  });

  it.each([
    ['bpaa', 'paa', [15, 90]],
    ['dtaa', 'taa', [25, 90]],
    ['gaa', 'kaa', [35, 110]],
    ['jaa', 'chaa', [50, 130]],
  ])(
    'starts the vowel sooner after the release in %s than in %s',
    (plain, aspirated, expectedMs) => {
      const delaysMs = [plain, aspirated].map(
        syllable =>
          measureVowelFrames(syllable)[0].timeMs -
          measureSpeech(synthesizeSpeech(syllable))[0].timeMs,
      );

      expectWithin(delaysMs, expectedMs, 10);
    },
  );
});

describe('level', () => {
  it.each('aa ii ʉʉ uu ee ɛɛ oo ɔɔ əə ûu ǐi'.split(' '))('is the same for %s', vowel => {
    const samples = synthesizeSpeech(vowel);

    const middle = samples.subarray(convertToSampleCount(150), convertToSampleCount(350));

    expect(computeRms(middle)).toBeCloseTo(0.17, 2);
  });

  it.each(['à', 'màak', 'bâan', 'rɔ́ɔi'])('fades %s in and out without a click', romanization => {
    const samples = synthesizeSpeech(romanization).filter(sample => sample !== 0);
    const edgeLength = convertToSampleCount(1);

    expect(measurePeak(samples.subarray(0, edgeLength))).toBeLessThan(0.01);
    expect(measurePeak(samples.subarray(-edgeLength))).toBeLessThan(0.01);
  });

  it.each([
    'ba-bpa-pa-da-dta-ta-ja-cha-ga-ka',
    'ma-na-nga-fa-sa-ha-ya-wa-la-ra',
    'gra-kla-kwa-bpla-dtra-fri-bro',
    'ap-at-ak-am-an-ang-ai-ao-iu',
    'as-af-al-ach-ain-ais-ons-aik',
  ])('stays below full scale in %s', romanization => {
    const peak = measurePeak(synthesizeSpeech(romanization));

    expect(peak).toBeGreaterThan(0.3);
    expect(peak).toBeLessThan(0.8);
  });
});

it('returns the same samples on every run', () => {
  const [first, second] = ['sìp', 'sìp'].map(text => Buffer.from(synthesizeSpeech(text).buffer));

  expect(first.equals(second)).toBe(true);
});

it('rejects text that is not in the romanization', () => {
  expect(() => synthesizeSpeech('khop khun')).toThrow('Invalid syllable "khop"');
});
