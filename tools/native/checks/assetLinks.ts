import fs from 'node:fs';
import path from 'node:path';
import difference from 'lodash/difference';
import { BUNDLED_ASSET_PATHS, CLIP_FILE_NAMES, FONT_FILE_NAMES } from '../bundledAssets';
import { openAppTarget } from '../openAppTarget';
import { openFont } from '../openFont';
import { ASSETS_DIRECTORY, FONTS_DIRECTORY } from '../projectPaths';
import { getBuildFilePaths, readAppGradleFile, readInfoPlist } from './projectFiles';

const ANDROID_RESOURCE_NAME_PATTERN = /^[a-z][a-z0-9_]*\.m4a$/;
/** Captures the source directory and the extension of each Sync task in assets.gradle. */
const SYNC_TASK_PATTERN = /from "\$sourceDirectory\/(\w+)"[^}]*include "\*(\.\w+)"/g;
const REGENERATION_HINT = 'Run `npm run generate:native-assets`.';

export function checkAssetFiles(): string[] {
  const missingPaths = BUNDLED_ASSET_PATHS.filter(assetPath => !fs.existsSync(assetPath));
  if (missingPaths.length > 0) {
    return missingPaths.map(assetPath => `${assetPath} does not exist.`);
  }
  return FONT_FILE_NAMES.filter(
    name => name !== `${openFont(path.join(FONTS_DIRECTORY, name)).postscriptName}.ttf`,
  ).map(name => `${name} is not named after its PostScript name.`);
}

export function checkAndroidAssetLinks(): string[] {
  if (!/^apply from: "assets.gradle"/m.test(readAppGradleFile('build.gradle'))) {
    return ['build.gradle does not apply assets.gradle.'];
  }
  const syncTasks = [...readAppGradleFile('assets.gradle').matchAll(SYNC_TASK_PATTERN)];
  const isCopied = (assetPath: string): boolean =>
    syncTasks.some(
      ([, directory, extension]) =>
        path.dirname(assetPath) === path.join(ASSETS_DIRECTORY, directory) &&
        path.extname(assetPath) === extension,
    );
  const uncopiedPaths = BUNDLED_ASSET_PATHS.filter(assetPath => !isCopied(assetPath));
  const invalidNames = CLIP_FILE_NAMES.filter(name => !ANDROID_RESOURCE_NAME_PATTERN.test(name));
  return [
    ...uncopiedPaths.map(assetPath => `assets.gradle does not copy ${assetPath}.`),
    ...invalidNames.map(name => `${name} is not a valid Android resource name.`),
  ];
}

export function checkIosAssetLinks(): string[] {
  const resourcePaths = getBuildFilePaths(openAppTarget().getResourcesBuildPhase().props.files);
  const unlinkedPaths = difference(BUNDLED_ASSET_PATHS, resourcePaths);
  const unregisteredFonts = difference(FONT_FILE_NAMES, readInfoPlist().UIAppFonts ?? []);
  return [
    ...unlinkedPaths.map(assetPath => `${assetPath} is not in the Xcode project.`),
    ...unregisteredFonts.map(name => `${name} is not in UIAppFonts.`),
  ].map(error => `${error} ${REGENERATION_HINT}`);
}
