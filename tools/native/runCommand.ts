import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY } from './projectPaths';

const MAX_OUTPUT_BYTES = 64_000_000;

/** Runs `command` in apps/mobile and returns its standard output. */
export function runCommand(command: string, args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(command, args, {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (status !== 0) {
    throw error ?? new Error(`${[command, ...args].join(' ')} failed:\n${stdout}${stderr}`);
  }
  return stdout;
}

/** `scriptPath` is relative to the react-native package. */
export function runReactNativeScript(scriptPath: string, args: string[]): string {
  const absolutePath = path.join(NODE_MODULES_DIRECTORY, 'react-native', scriptPath);
  return runCommand(process.execPath, [absolutePath, ...args]);
}
