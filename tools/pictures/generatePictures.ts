import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildPictureTable } from './buildPictureTable';

const OUTPUT_PATH = path.join(__dirname, '../../apps/mobile/src/data/pictures/pictures.json');

const pictureTable = buildPictureTable();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(pictureTable, null, 2)}\n`);
console.log(`Wrote ${Object.keys(pictureTable).length} pictures to ${OUTPUT_PATH}`);
