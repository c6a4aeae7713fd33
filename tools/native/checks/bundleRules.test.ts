import { checkBundle, type ReleaseBundle } from './bundleRules';

const VALID_BUNDLE: ReleaseBundle = {
  modulePaths: ['apps/mobile/index.js', 'node_modules/react-native/src/private/dev/menu.js'],
  bytecodeBytes: 5_999_999,
  assetBytes: 4_999_999,
};

test('accepts a bundle one byte under both limits', () => {
  expect(checkBundle(VALID_BUNDLE)).toEqual([]);
});

test.each([
  'apps/mobile/dev/services/sqlJsDriver.ts',
  'apps/mobile/test/renderApp.tsx',
  'packages/thai/src/index.test.ts',
  'tools/native/listFiles.ts',
  'node_modules/sql.js/dist/sql-wasm.js',
  'apps/mobile/node_modules/react-native-web/dist/index.js',
])('rejects the module %s', modulePath => {
  const modulePaths = [...VALID_BUNDLE.modulePaths, modulePath];

  expect(checkBundle({ ...VALID_BUNDLE, modulePaths })).toEqual([
    `The bundle contains the development module ${modulePath}.`,
  ]);
});

test('rejects module paths that are not relative to the repository root', () => {
  expect(checkBundle({ ...VALID_BUNDLE, modulePaths: ['index.js'] })).toEqual([
    'The source map does not list apps/mobile/index.js.',
  ]);
});

test('rejects 6 MB of bytecode', () => {
  expect(checkBundle({ ...VALID_BUNDLE, bytecodeBytes: 6_000_000 })).toEqual([
    'Bytecode size is 6.00 MB; it must be under 6.00 MB.',
  ]);
});

test('rejects 5 MB of assets', () => {
  expect(checkBundle({ ...VALID_BUNDLE, assetBytes: 5_000_000 })).toEqual([
    'Asset size is 5.00 MB; it must be under 5.00 MB.',
  ]);
});
