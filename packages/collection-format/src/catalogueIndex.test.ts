import { catalogueIndexSchema } from './index';

const ENTRY = {
  id: 'food',
  title: 'Street food',
  topic: 'Food',
  wordCount: 30,
  sizeBytes: 1000,
  version: 1,
  packageUrl: 'https://catalogue.invalid/food.thaiwords.json',
  voice: 'synthetic',
};

test('accepts an index and drops unknown keys', () => {
  expect(catalogueIndexSchema.parse({ entries: [{ ...ENTRY, level: 1 }] })).toEqual({
    entries: [ENTRY],
  });
});

test('treats an entry without a voice as recorded', () => {
  const index = catalogueIndexSchema.parse({ entries: [{ ...ENTRY, voice: undefined }] });
  expect(index.entries[0].voice).toBe('recorded');
});

test.each([
  { packageUrl: 'food.thaiwords.json' },
  { packageUrl: 'file:///food.thaiwords.json' },
  { wordCount: 2001 },
  { sizeBytes: 52_428_801 },
  { version: 1.5 },
  { title: '' },
])('refuses an entry with %j', overrides => {
  const index = { entries: [{ ...ENTRY, ...overrides }] };
  expect(catalogueIndexSchema.safeParse(index).success).toBe(false);
});

test('refuses two entries with one id', () => {
  expect(catalogueIndexSchema.safeParse({ entries: [ENTRY, ENTRY] }).success).toBe(false);
});
