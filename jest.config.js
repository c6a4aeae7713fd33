/** Tests of code that does not import React Native. They run without its preset, which is slow to load. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/{apps,packages,tools}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/src/services/native/'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  projects: [nodeProject, '<rootDir>/apps/mobile'],
  testTimeout: 120000,
};
