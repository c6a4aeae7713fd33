import { collectionFieldsSchema, toWordKey, wordFieldsSchema, type WordFields } from './index';

function getMessages(overrides: Partial<WordFields>): string[] {
  const fields = { thai: 'แมว', romanization: '', meaning: 'cat', ...overrides };
  const issues = wordFieldsSchema.safeParse(fields).error?.issues ?? [];
  return issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
}

test.each([
  [{ thai: 'sawasdee' }, 'thai: Use Thai script only'],
  [{ thai: 'แมว1' }, 'thai: Use Thai script only'],
  [{ thai: ' \u200B ' }, 'thai: Enter the Thai text'],
  [{ thai: 'ก'.repeat(61) }, 'thai: Use 60 characters or fewer'],
  [{ meaning: '  ' }, 'meaning: Enter a meaning'],
  [{ meaning: 'a'.repeat(201) }, 'meaning: Use 200 characters or fewer'],
  [{ meaning: 'a\0b' }, 'meaning: Remove the unreadable character'],
  [{ meaning: 'a\uD83D' }, 'meaning: Remove the unreadable character'],
  [{ romanization: 'a'.repeat(301) }, 'romanization: Use 300 characters or fewer'],
])('gives one message for invalid word %#', (overrides, expectedMessage) => {
  expect(getMessages(overrides)).toEqual([expectedMessage]);
});

test('reports every invalid field together', () => {
  expect(getMessages({ thai: '', meaning: '' })).toEqual([
    'thai: Enter the Thai text',
    'meaning: Enter a meaning',
  ]);
});

test('counts code points after normalization', () => {
  expect(getMessages({ thai: ` ${'เเก'.repeat(30)} `, meaning: '🐈'.repeat(200) })).toEqual([]);
});

test('normalizes every field', () => {
  expect(
    wordFieldsSchema.parse({ thai: ' น\u0E4D้า ', romanization: ' na\u0301am', meaning: ' Water ' }),
  ).toEqual({ thai: 'น้ำ', romanization: 'n\u00E1am', meaning: 'Water' });
});

test.each([
  [' ', 'Enter a name'],
  ['a'.repeat(101), 'Use 100 characters or fewer'],
])('refuses invalid collection name %#', (name, expectedMessage) => {
  expect(collectionFieldsSchema.safeParse({ name }).error?.issues[0].message).toBe(expectedMessage);
});

test('word keys ignore the case, outer spaces and Unicode form of the meaning', () => {
  expect(toWordKey({ thai: 'กาแฟ', meaning: ' CAFE\u0301 ' })).toBe('กาแฟ|caf\u00E9');
});
