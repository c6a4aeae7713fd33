import commonWords from '../../apps/mobile/src/data/commonWords.json';
import committedTable from '../../apps/mobile/src/data/course/wordCharacters.json';
import { buildWordCharacterTable } from './buildWordCharacterTable';

test('wordCharacters.json equals the output of npm run generate:word-characters', () => {
  expect(committedTable).toEqual(buildWordCharacterTable(commonWords));
});
