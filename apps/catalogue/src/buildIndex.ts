import { catalogueIndexSchema, type CatalogueIndex } from '@akson/collection-format';
import type { CataloguePackage } from './buildPackage';

export const INDEX_FILE_NAME = 'catalogue.json';

/** `catalogueUrl` is the absolute URL of the packages' directory, without a trailing slash. */
export function buildIndex(packages: CataloguePackage[], catalogueUrl: string): CatalogueIndex {
  const entries = packages.map(({ collection, fileName, body }) => ({
    id: collection.id,
    title: collection.title,
    topic: collection.topic,
    wordCount: collection.words.length,
    sizeBytes: body.length,
    version: collection.version,
    packageUrl: `${catalogueUrl}/${fileName}`,
    voice: collection.voice,
  }));
  return catalogueIndexSchema.parse({ entries });
}
