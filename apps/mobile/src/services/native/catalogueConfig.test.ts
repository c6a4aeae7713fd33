import Config from 'react-native-config';
import { readCatalogueConfig } from './catalogueConfig';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

test.each([undefined, ''])('uses the development catalogue when CATALOGUE_URL is %j', url => {
  Config.CATALOGUE_URL = url;

  expect(readCatalogueConfig()).toEqual({
    baseUrl: 'http://localhost:5173/catalogue',
    allowsHttp: true,
  });
});

test('removes a trailing slash from CATALOGUE_URL', () => {
  Config.CATALOGUE_URL = 'https://example.test/akson/';

  expect(readCatalogueConfig().baseUrl).toBe('https://example.test/akson');
});

test('disallows HTTP in a release build', () => {
  jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', false);

  expect(readCatalogueConfig().allowsHttp).toBe(false);
});
