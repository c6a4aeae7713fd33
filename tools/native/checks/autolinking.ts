import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../apps/mobile/package.json';
import { listFiles } from '../listFiles';
import type { Platform } from '../platforms';
import { MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY, OUTPUT_DIRECTORY } from '../projectPaths';
import { runReactNativeScript } from '../runCommand';

interface NativeDependency {
  name: string;
  codegenConfig?: { name: string };
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

function findPackageDirectory(name: string): string {
  const nestedDirectory = path.join(MOBILE_DIRECTORY, 'node_modules', name);
  return fs.existsSync(nestedDirectory) ? nestedDirectory : path.join(NODE_MODULES_DIRECTORY, name);
}

/** Reads the packages' own files, so that the result does not depend on autolinking. */
function listNativeDependencies(): NativeDependency[] {
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .map(findPackageDirectory)
    .filter(directory => fs.readdirSync(directory).some(name => /^android$|\.podspec$/.test(name)))
    .map(directory => JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8')));
}

export function checkAutolinking(platform: Platform): string[] {
  const config: AutolinkingConfig = JSON.parse(
    runReactNativeScript('cli.js', ['config', '--platform', platform]),
  );
  return listNativeDependencies()
    .filter(({ name }) => !config.dependencies[name]?.platforms[platform])
    .map(({ name }) => `${name} is not autolinked.`);
}

export function checkCodegen(platform: Platform): string[] {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'codegen', platform);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Without this flag, React Native's own artifacts are written into node_modules.
    '--forceOutputPath',
  ]);

  const fileNames = listFiles(outputDirectory).map(filePath => path.basename(filePath));
  return listNativeDependencies()
    .filter(({ codegenConfig }) => codegenConfig && !fileNames.includes(`${codegenConfig.name}.h`))
    .map(({ name }) => `Codegen wrote no header for ${name}.`);
}
