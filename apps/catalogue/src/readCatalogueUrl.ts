import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export const DEVELOPMENT_CATALOGUE_URL = 'http://localhost:5173/catalogue';

type Environment = NodeJS.Dict<string>;

function readEnvFile(envFilePath: string): Environment {
  return existsSync(envFilePath) ? { ...parseEnv(readFileSync(envFilePath, 'utf8')) } : {};
}

function parseDirectoryUrl(value: string): string {
  const url = URL.canParse(value) ? new URL(value) : null;
  const directoryUrl = url?.href.replace(/\/+$/, '') ?? '';
  if (url?.protocol !== 'https:' && directoryUrl !== DEVELOPMENT_CATALOGUE_URL) {
    throw new Error(`CATALOGUE_URL must be an absolute HTTPS URL, but is "${value}"`);
  }
  if (/[?#]|\.json$/.test(directoryUrl)) {
    throw new Error(
      `CATALOGUE_URL must be a directory URL with no file name, query or fragment, but is "${value}"`,
    );
  }
  return directoryUrl;
}

/**
 * Returns CATALOGUE_URL, without a trailing slash, from `environment` or else from the file at
 * `envFilePath`. If neither sets it, returns `DEVELOPMENT_CATALOGUE_URL`.
 */
export function readCatalogueUrl(environment: Environment, envFilePath: string): string {
  const value = environment.CATALOGUE_URL || readEnvFile(envFilePath).CATALOGUE_URL;
  return value ? parseDirectoryUrl(value) : DEVELOPMENT_CATALOGUE_URL;
}
