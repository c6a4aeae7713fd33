import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const NODE_MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'output');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');

export const ASSETS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets');
export const FONTS_DIRECTORY = path.join(ASSETS_DIRECTORY, 'fonts');
export const CLIPS_DIRECTORY = path.join(ASSETS_DIRECTORY, 'audio');

export const ANDROID_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android');
export const ANDROID_SOURCE_DIRECTORY = path.join(ANDROID_DIRECTORY, 'app/src/main');

export const IOS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios');
export const IOS_SOURCE_DIRECTORY = path.join(IOS_DIRECTORY, 'Akson');
export const INFO_PLIST_PATH = path.join(IOS_SOURCE_DIRECTORY, 'Info.plist');
export const XCODE_PROJECT_PATH = path.join(IOS_DIRECTORY, 'Akson.xcodeproj/project.pbxproj');
