import fs from 'node:fs';
import path from 'node:path';
import { openFont } from '../openFont';
import { FONTS_DIRECTORY, NODE_MODULES_DIRECTORY } from '../projectPaths';

const FONT_PACKAGE_PATHS = [
  'pretendard-std/dist/public/static/alternative/PretendardStd-Regular.ttf',
  'pretendard-std/dist/public/static/alternative/PretendardStd-SemiBold.ttf',
  'pretendard-std/dist/public/static/alternative/PretendardStd-Bold.ttf',
  '@expo-google-fonts/sarabun/400Regular/Sarabun_400Regular.ttf',
  '@expo-google-fonts/noto-sans-thai-looped/400Regular/NotoSansThaiLooped_400Regular.ttf',
  '@expo-google-fonts/kanit/400Regular/Kanit_400Regular.ttf',
  '@expo-google-fonts/mali/400Regular/Mali_400Regular.ttf',
];

/**
 * Android resolves `fontFamily` by file name and iOS by PostScript name, so naming each file
 * after its PostScript name gives both platforms the same value.
 */
export function copyFonts(): void {
  fs.rmSync(FONTS_DIRECTORY, { recursive: true, force: true });
  for (const packagePath of FONT_PACKAGE_PATHS) {
    const sourcePath = path.join(NODE_MODULES_DIRECTORY, packagePath);
    fs.cpSync(sourcePath, path.join(FONTS_DIRECTORY, `${openFont(sourcePath).postscriptName}.ttf`));
  }
}
