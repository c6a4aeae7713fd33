import { XcodeProject, type PBXNativeTarget } from '@bacons/xcode';
import { XCODE_PROJECT_PATH } from './projectPaths';

export function openAppTarget(): PBXNativeTarget {
  const target = XcodeProject.open(XCODE_PROJECT_PATH).rootObject.getMainAppTarget('ios');
  if (!target) {
    throw new Error(`${XCODE_PROJECT_PATH} has no iOS application target.`);
  }
  return target;
}
