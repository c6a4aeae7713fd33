import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { CatalogueIndex } from '@akson/collection-format';
import { buildIndex, INDEX_FILE_NAME } from './buildIndex';
import { buildPackage } from './buildPackage';
import { readCollections } from './readCollections';

/** Replaces `dist/` under `sourceDirectory`. An invalid source leaves the last build in place. */
export function writeCatalogue(sourceDirectory: string, catalogueUrl: string): CatalogueIndex {
  const packages = readCollections(sourceDirectory).map(buildPackage);
  const index = buildIndex(packages, catalogueUrl);

  const outputDirectory = path.join(sourceDirectory, 'dist');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory);
  for (const { fileName, body } of packages) {
    writeFileSync(path.join(outputDirectory, fileName), body);
  }
  writeFileSync(path.join(outputDirectory, INDEX_FILE_NAME), JSON.stringify(index));
  return index;
}
