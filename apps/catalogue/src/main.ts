import path from 'node:path';
import { DEVELOPMENT_CATALOGUE_URL, readCatalogueUrl } from './readCatalogueUrl';
import { SOURCE_DIRECTORY } from './sourceDirectory';
import { writeCatalogue } from './writeCatalogue';

const ENV_FILE_PATH = path.resolve(SOURCE_DIRECTORY, '../mobile/.env');

try {
  const catalogueUrl = readCatalogueUrl(process.env, ENV_FILE_PATH);
  if (catalogueUrl === DEVELOPMENT_CATALOGUE_URL) {
    console.warn(
      'Using the local development address. To publish, set CATALOGUE_URL to an HTTPS URL ' +
        'in the environment or in apps/mobile/.env.',
    );
  }
  const { entries } = writeCatalogue(SOURCE_DIRECTORY, catalogueUrl);
  console.log(`Wrote ${entries.length} collections to apps/catalogue/dist for ${catalogueUrl}`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
