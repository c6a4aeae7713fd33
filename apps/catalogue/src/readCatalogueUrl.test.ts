import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readCatalogueUrl } from './readCatalogueUrl';

const directory = mkdtempSync(path.join(tmpdir(), 'akson-env-'));
const envFilePath = path.join(directory, '.env');
const missingFilePath = path.join(directory, 'missing.env');

beforeAll(() => writeFileSync(envFilePath, '# Comment\nCATALOGUE_URL="https://file.test/a"\n'));
afterAll(() => rmSync(directory, { recursive: true }));

it('prefers the environment to the file', () => {
  expect(readCatalogueUrl({ CATALOGUE_URL: 'https://shell.test' }, envFilePath)).toBe(
    'https://shell.test',
  );
});

it('reads the file when the environment has no value', () => {
  expect(readCatalogueUrl({}, envFilePath)).toBe('https://file.test/a');
});

it.each([undefined, '', 'http://localhost:5173/catalogue/'])(
  'uses the development address for %p',
  value => {
    expect(readCatalogueUrl({ CATALOGUE_URL: value }, missingFilePath)).toBe(
      'http://localhost:5173/catalogue',
    );
  },
);

it('removes a trailing slash', () => {
  expect(readCatalogueUrl({ CATALOGUE_URL: 'https://host.test/thai/' }, missingFilePath)).toBe(
    'https://host.test/thai',
  );
});

it.each(['http://host.test/thai', 'http://localhost:8080', 'host.test', '/catalogue', 'https://'])(
  'rejects %s, which is not an HTTPS URL',
  value => {
    expect(() => readCatalogueUrl({ CATALOGUE_URL: value }, missingFilePath)).toThrow(
      `CATALOGUE_URL must be an absolute HTTPS URL, but is "${value}"`,
    );
  },
);

it.each(['https://host.test/catalogue.json', 'https://host.test/?a=1', 'https://host.test/#a'])(
  'rejects %s, which is not a directory URL',
  value => {
    expect(() => readCatalogueUrl({ CATALOGUE_URL: value }, missingFilePath)).toThrow(
      'CATALOGUE_URL must be a directory URL',
    );
  },
);
