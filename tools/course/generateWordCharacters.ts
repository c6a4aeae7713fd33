import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import commonWords from '../../apps/mobile/src/data/commonWords.json';
import { buildWordCharacterTable } from './buildWordCharacterTable';

const OUTPUT_PATH = path.join(__dirname, '../../apps/mobile/src/data/course/wordCharacters.json');

async function generateWordCharacters(): Promise<void> {
  const table = buildWordCharacterTable(commonWords);
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(table), formatOptions));
  console.log(`Wrote the characters of ${table.wordCount} words to ${OUTPUT_PATH}`);
}

generateWordCharacters();
