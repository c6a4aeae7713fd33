import fs from 'node:fs';
import path from 'node:path';
import sumBy from 'lodash/sumBy';
import { BUNDLED_ASSET_PATHS } from './bundledAssets';
import { checkBundle, formatMegabytes, type ReleaseBundle } from './checks/bundleRules';
import { listFiles } from './listFiles';
import { PLATFORMS, type Platform } from './platforms';
import { NODE_MODULES_DIRECTORY, OUTPUT_DIRECTORY, REPOSITORY_DIRECTORY } from './projectPaths';
import { reportErrors } from './reportErrors';
import { runCommand, runReactNativeScript } from './runCommand';

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  NODE_MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  HERMESC_BINARIES[process.platform] ?? 'linux64-bin/hermesc',
);
/** Gradle writes a source map by default, and Xcode because the project sets SOURCEMAP_FILE. */
const HERMESC_FLAGS = ['-w', '-emit-binary', '-O', '-output-source-map'];

function getFileSize(filePath: string): number {
  return fs.statSync(filePath).size;
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source =>
    path.relative(REPOSITORY_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

/** Uses the same Metro and hermesc options as the platform's own release build. */
function buildBundle(platform: Platform): ReleaseBundle {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'bundles', platform);
  const assetsDirectory = path.join(outputDirectory, 'assets');
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(assetsDirectory, { recursive: true });

  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetsDirectory}`,
  ]);
  runCommand(HERMESC_PATH, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath]);

  return {
    modulePaths: readModulePaths(sourceMapPath),
    bytecodeBytes: getFileSize(bytecodePath),
    assetBytes: sumBy([...BUNDLED_ASSET_PATHS, ...listFiles(assetsDirectory)], getFileSize),
  };
}

// Sequential, because each Metro process clears NativeWind's shared cache when it starts.
for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  const summary = [
    `${bundle.modulePaths.length} modules`,
    `bytecode ${formatMegabytes(bundle.bytecodeBytes)}`,
    `assets ${formatMegabytes(bundle.assetBytes)}`,
  ].join(', ');
  reportErrors(`Release bundle (${platform}): ${summary}`, checkBundle(bundle));
}
