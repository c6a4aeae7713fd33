import { analyzeWord, normalizeThaiText, romanizeWord } from '@akson/thai';
import commonWords from '../../apps/mobile/src/data/commonWords.json';
import { printTable } from '../benchmark/printTable';
import { measureMedianMilliseconds } from '../benchmark/timing';

const MAX_TEXT_LENGTH = 60;
const SAMPLE_COUNT = 3;
const REPORTED_SLOWEST_COUNT = 3;
const SENTENCE = 'วันนี้อากาศดีมาก เราจะไปซื้อผลไม้ที่ตลาดใกล้มหาวิทยาลัยกันนะ';
/** Repeated, these split in the most ways: they have no vowel sign, and form clusters or vowels. */
const AMBIGUOUS_PATTERNS = [
  ...'กตทรลวสหอย',
  'ตร',
  'ทร',
  'ทรร',
  'ตตร',
  'หว',
  'กว',
  'อย',
  'เรร',
  'กๆ',
];

type Row = [label: string, spellingMilliseconds: number, checkedMilliseconds: number];

async function measureText(label: string, text: string): Promise<Row> {
  const romanization = romanizeWord(text);
  return [
    label,
    await measureMedianMilliseconds(() => analyzeWord(text), SAMPLE_COUNT),
    await measureMedianMilliseconds(() => analyzeWord(text, romanization), SAMPLE_COUNT),
  ];
}

async function measureCommonWords(): Promise<Row> {
  const spellingMilliseconds = await measureMedianMilliseconds(
    () => commonWords.map(word => analyzeWord(word.thai)),
    SAMPLE_COUNT,
  );
  const checkedMilliseconds = await measureMedianMilliseconds(
    () => commonWords.map(word => analyzeWord(word.thai, word.romanization)),
    SAMPLE_COUNT,
  );
  return [
    'Common word, mean',
    spellingMilliseconds / commonWords.length,
    checkedMilliseconds / commonWords.length,
  ];
}

async function measureSlowestPatterns(): Promise<Row[]> {
  const rows: Row[] = [];
  for (const pattern of AMBIGUOUS_PATTERNS) {
    rows.push(
      await measureText(
        `${MAX_TEXT_LENGTH} characters of ${pattern}`,
        ''.padEnd(MAX_TEXT_LENGTH, pattern),
      ),
    );
  }
  const getSlowerTime = ([, ...times]: Row): number => Math.max(...times);
  return rows
    .sort((first, second) => getSlowerTime(second) - getSlowerTime(first))
    .slice(0, REPORTED_SLOWEST_COUNT);
}

async function measureNormalization(characterCount: number): Promise<[string, number]> {
  const text = ''.padEnd(characterCount, SENTENCE);
  return [String(characterCount), await measureMedianMilliseconds(() => normalizeThaiText(text))];
}

async function printMeasurements(): Promise<void> {
  printTable(
    ['analyzeWord', 'From spelling (ms)', 'With a romanization (ms)'],
    [
      await measureCommonWords(),
      await measureText(`Sentence of ${SENTENCE.length} characters`, SENTENCE),
      ...(await measureSlowestPatterns()),
    ],
  );
  printTable(
    ['normalizeThaiText, characters', 'ms'],
    [await measureNormalization(MAX_TEXT_LENGTH), await measureNormalization(600000)],
  );
}

printMeasurements();
