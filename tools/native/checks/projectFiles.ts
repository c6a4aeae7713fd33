import fs from 'node:fs';
import path from 'node:path';
import { PBXFileReference, type PBXBuildFile } from '@bacons/xcode';
import plist from '@expo/plist';
import { XMLValidator } from 'fast-xml-parser';
import { version } from '../../../apps/mobile/package.json';
import { listFiles } from '../listFiles';
import { openAppTarget } from '../openAppTarget';
import {
  ANDROID_DIRECTORY,
  ANDROID_SOURCE_DIRECTORY,
  INFO_PLIST_PATH,
  IOS_SOURCE_DIRECTORY,
} from '../projectPaths';

const XML_FILE_PATTERN = /\.(xml|plist|xcprivacy|storyboard)$/;

export function readInfoPlist(): { UIAppFonts?: string[] } {
  return plist.parse(fs.readFileSync(INFO_PLIST_PATH, 'utf8'));
}

export function readAppGradleFile(fileName: string): string {
  return fs.readFileSync(path.join(ANDROID_DIRECTORY, 'app', fileName), 'utf8');
}

export function getBuildFilePaths(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles.flatMap(({ props }) =>
    PBXFileReference.is(props.fileRef) ? [props.fileRef.getRealPath()] : [],
  );
}

export function checkXmlSyntax(): string[] {
  return [ANDROID_SOURCE_DIRECTORY, IOS_SOURCE_DIRECTORY]
    .flatMap(listFiles)
    .filter(filePath => XML_FILE_PATTERN.test(filePath))
    .flatMap(filePath => {
      const result = XMLValidator.validate(fs.readFileSync(filePath, 'utf8'));
      return result === true ? [] : [`${filePath}:${result.err.line}: ${result.err.msg}`];
    });
}

export function checkXcodeReferences(): string[] {
  const target = openAppTarget();
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(phase => getBuildFilePaths(phase.props.files))
    .filter(filePath => !fs.existsSync(filePath))
    .map(filePath => `The Xcode project refers to the missing file ${filePath}.`);
}

export function checkVersions(): string[] {
  const { buildConfigurations } = openAppTarget().props.buildConfigurationList.props;
  const nativeVersions = [
    ['versionName', /versionName "(.*)"/.exec(readAppGradleFile('build.gradle'))?.[1]],
    ...buildConfigurations.map(({ props }) => [
      `${props.name} MARKETING_VERSION`,
      props.buildSettings.MARKETING_VERSION,
    ]),
  ];
  return nativeVersions
    .filter(([, nativeVersion]) => nativeVersion !== version)
    .map(([name, nativeVersion]) => `${name} is ${nativeVersion}; package.json has ${version}.`);
}
