import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import difference from 'lodash/difference';
import { listClips } from './listClips';

function listFiles(relativeDirectory: string): string[] {
  const directory = path.resolve(__dirname, '../..', relativeDirectory);
  return readdirSync(directory)
    .filter(fileName => !fileName.startsWith('.'))
    .map(fileName => path.join(directory, fileName));
}

const clipPaths = listClips().map(clip => clip.clipPath);

const filePaths = [...listFiles('apps/mobile/assets/audio'), ...listFiles('apps/catalogue/audio')];

it('has a file for every character, course word and catalogue word', () => {
  expect(difference(clipPaths, filePaths)).toEqual([]);
});

it('has no file that nothing uses', () => {
  expect(difference(filePaths, clipPaths)).toEqual([]);
});

it('has only MPEG-4 files', () => {
  const isMpeg4 = (filePath: string) => readFileSync(filePath).toString('ascii', 4, 8) === 'ftyp';

  expect(filePaths.filter(filePath => !isMpeg4(filePath))).toEqual([]);
});
