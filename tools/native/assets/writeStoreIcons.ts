import path from 'node:path';
import { ASSETS_DIRECTORY } from '../projectPaths';
import { formatSvg, renderPng } from './imageFormats';
import { createRoundedLogo, createSquareLogo } from './logo';
import { writeOutputFile } from './writeOutputFile';

const ICON_DIRECTORY = path.join(ASSETS_DIRECTORY, 'icon');
const PLAY_STORE_ICON_SIZE = 512;

export async function writeStoreIcons(): Promise<void> {
  const png = await renderPng(createSquareLogo(PLAY_STORE_ICON_SIZE)).toBuffer();
  writeOutputFile(path.join(ICON_DIRECTORY, 'play-store.png'), png);
  const svg = formatSvg(createRoundedLogo(PLAY_STORE_ICON_SIZE));
  writeOutputFile(path.join(ICON_DIRECTORY, 'icon.svg'), svg);
}
