import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/benchmark');
const HERMES_DIRECTORY = path.dirname(require.resolve('hermes-engine-cli/package.json'));
const BINARY_DIRECTORIES: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Bundles the script at `entryPath`, transforms it as Metro does, runs it and returns its stdout. */
export function runUnderHermes(entryPath: string): string {
  const { outputFiles } = buildSync({ entryPoints: [entryPath], bundle: true, write: false });
  const transformed = transformSync(outputFiles[0].text, {
    filename: 'bundle.js',
    configFile: false,
    // This version of Hermes has no classes, which only the default profile transforms.
    presets: [
      [
        '@react-native/babel-preset',
        { enableBabelRuntime: false, unstable_transformProfile: 'default' },
      ],
    ],
  });
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${path.basename(entryPath, '.ts')}.js`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(bundlePath, transformed?.code ?? '');
  const hermesPath = path.join(HERMES_DIRECTORY, BINARY_DIRECTORIES[process.platform], 'hermes');
  return execFileSync(hermesPath, ['-O', '-w', bundlePath], { encoding: 'utf8' });
}
