import fs from 'node:fs';
import path from 'node:path';
import type { PBXNativeTarget } from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { CLIP_FILE_NAMES, FONT_FILE_NAMES } from '../bundledAssets';
import { openAppTarget } from '../openAppTarget';
import {
  CLIPS_DIRECTORY,
  FONTS_DIRECTORY,
  INFO_PLIST_PATH,
  IOS_DIRECTORY,
  XCODE_PROJECT_PATH,
} from '../projectPaths';

/** Replaces the group that refers to `directory`. Xcode copies its files to the bundle's root. */
function replaceResourceGroup(
  target: PBXNativeTarget,
  directory: string,
  fileNames: string[],
): void {
  const { mainGroup } = target.getXcodeProject().rootObject.props;
  const groupPath = path.relative(IOS_DIRECTORY, directory).replaceAll(path.sep, '/');

  const previousGroup = mainGroup.getChildGroups().find(({ props }) => props.path === groupPath);
  if (previousGroup) {
    [...previousGroup.props.children, previousGroup].forEach(object => object.removeFromProject());
  }

  const group = mainGroup.createGroup({ name: path.basename(directory), path: groupPath });
  for (const fileName of fileNames) {
    const fileRef = group.createFile({ path: fileName, lastKnownFileType: 'file' });
    target.getResourcesBuildPhase().createFile({ fileRef });
  }
}

/** A text replacement, because a plist serializer would not preserve Xcode's formatting. */
function registerFonts(): void {
  const entries = FONT_FILE_NAMES.map(fileName => `\t\t<string>${fileName}</string>\n`).join('');
  const infoPlist = fs
    .readFileSync(INFO_PLIST_PATH, 'utf8')
    .replace(/(<key>UIAppFonts<\/key>\s*<array>).*?(<\/array>)/s, `$1\n${entries}\t$2`);
  fs.writeFileSync(INFO_PLIST_PATH, infoPlist);
}

/** Android needs no equivalent: android/app/assets.gradle copies both directories at build time. */
export function linkIosAssets(): void {
  const target = openAppTarget();
  replaceResourceGroup(target, FONTS_DIRECTORY, FONT_FILE_NAMES);
  replaceResourceGroup(target, CLIPS_DIRECTORY, CLIP_FILE_NAMES);
  fs.writeFileSync(XCODE_PROJECT_PATH, build(target.getXcodeProject().toJSON()));
  registerFonts();
}
