import Config from 'react-native-config';
import type { CatalogueConfig } from '../types';

/** Served by `npm run dev`. Release builds never use it: they fail without an HTTPS CATALOGUE_URL. */
const DEVELOPMENT_CATALOGUE_URL = 'http://localhost:5173/catalogue';

export function readCatalogueConfig(): CatalogueConfig {
  const url = Config.CATALOGUE_URL || DEVELOPMENT_CATALOGUE_URL;
  return { baseUrl: url.replace(/\/+$/, ''), allowsHttp: __DEV__ };
}
