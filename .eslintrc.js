const SOURCE = './apps/mobile/src';

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['transfer'],
  ['store', 'api'],
  ['services'],
  ['domain'],
  ['data'],
  ['lib'],
];

const toPaths = directories => directories.map(directory => `${SOURCE}/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  except: ['./routes.ts'],
}));

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@mhpdev/react-native-speech',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-mmkv',
  'react-native-nitro-sound',
  'react-native-nitro-sqlite',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
].map(name => ({ name, message: 'Only src/services/native imports a device library.' }));

const BARREL_MODULES = ['lodash', 'date-fns', 'zod', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import a subpath.',
}));

const UI_LIBRARIES = ['react', 'react-native'].map(name => ({
  name,
  message: 'This layer must run under Node.',
}));

const restrictImports = (...paths) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths: paths.flat() }],
});

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone', 'crypto', 'Iterator', 'window', 'document'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'AbortSignal', property: 'timeout' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
    { property: 'localeCompare', message: 'localeCompare is too slow on Hermes.' },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
      message: 'Hermes does not implement iterator helpers.',
    },
  ],
};

const TEST_FILES = ['*.test.ts', '*.test.tsx', 'apps/mobile/test/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true, node: true },
  ignorePatterns: ['dist/', 'output/', '!.eslintrc.js'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.json'] } } },
  rules: { curly: 'error', 'import/no-duplicates': 'error' },
  overrides: [
    {
      files: ['*.js'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 2023, ecmaFeatures: { jsx: true } },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['apps/mobile/src/**', 'apps/mobile/App.tsx', 'packages/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...hermesRules,
        ...restrictImports(BARREL_MODULES, DEVICE_LIBRARIES),
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...layerZones,
              { target: SOURCE, from: ['./apps/mobile/dev', './apps/mobile/test', './tools'] },
              { target: './packages', from: ['./apps', './tools'] },
            ],
          },
        ],
      },
    },
    {
      files: ['apps/mobile/src/{transfer,store,api,domain,data}/**', 'packages/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(BARREL_MODULES, DEVICE_LIBRARIES, UI_LIBRARIES),
    },
    { files: ['apps/mobile/src/services/native/**'], rules: restrictImports(BARREL_MODULES) },
    { files: ['apps/mobile/dev/**', 'apps/mobile/test/browser/**'], env: { browser: true } },
    { files: TEST_FILES, env: { jest: true } },
  ],
};
