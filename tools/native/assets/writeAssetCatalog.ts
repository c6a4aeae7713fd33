import path from 'node:path';
import { PALETTES, type ColorToken } from '../../../apps/mobile/src/theme/tokens';
import { IOS_SOURCE_DIRECTORY } from '../projectPaths';
import { renderPng } from './imageFormats';
import { createRoundedLogo, createSquareLogo, SPLASH_LOGO_SIZE } from './logo';
import { writeJsonFile, writeOutputFile } from './writeOutputFile';

const CATALOG_DIRECTORY = path.join(IOS_SOURCE_DIRECTORY, 'Images.xcassets');
const APP_ICON_SIZE = 1024;
const SCREEN_SCALES = [1, 2, 3];

function writeContents(setName: string, contents: object): void {
  writeJsonFile(path.join(CATALOG_DIRECTORY, setName, 'Contents.json'), {
    ...contents,
    info: { author: 'xcode', version: 1 },
  });
}

function createColorEntry(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map(offset => `0x${hexColor.slice(offset, offset + 2)}`);
  return {
    idiom: 'universal',
    color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
  };
}

function writeColorSet(setName: string, token: ColorToken): void {
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  writeContents(setName, {
    colors: [
      createColorEntry(PALETTES.light[token]),
      { ...createColorEntry(PALETTES.dark[token]), appearances },
    ],
  });
}

async function writeAppIcon(setName: string): Promise<void> {
  const filename = 'icon.png';
  // The App Store rejects an icon that has an alpha channel.
  const png = await renderPng(createSquareLogo(APP_ICON_SIZE)).removeAlpha().toBuffer();
  writeOutputFile(path.join(CATALOG_DIRECTORY, setName, filename), png);
  const size = `${APP_ICON_SIZE}x${APP_ICON_SIZE}`;
  writeContents(setName, { images: [{ filename, idiom: 'universal', platform: 'ios', size }] });
}

async function writeSplashLogo(setName: string): Promise<void> {
  const images = [];
  for (const scale of SCREEN_SCALES) {
    const filename = `logo@${scale}x.png`;
    const png = await renderPng(createRoundedLogo(SPLASH_LOGO_SIZE), scale).toBuffer();
    writeOutputFile(path.join(CATALOG_DIRECTORY, setName, filename), png);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeContents(setName, { images });
}

export async function writeAssetCatalog(): Promise<void> {
  writeColorSet('AccentColor.colorset', 'brand');
  writeColorSet('BootSplashBackground.colorset', 'background');
  await writeAppIcon('AppIcon.appiconset');
  await writeSplashLogo('BootSplashLogo.imageset');
}
