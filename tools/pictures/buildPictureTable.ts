import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { icons as iconSet } from '@iconify-json/fluent-emoji-flat';
import { FLUENT_EMOJI_NAMES } from './fluentEmojiNames';

const DRAWING_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets/pictures');

type PictureEntry = [name: string, svg: string];

function readFluentEmoji(name: string): PictureEntry {
  const icon = iconSet.icons[name];
  if (!icon) {
    throw new Error(`Icon "${name}" is not in @iconify-json/fluent-emoji-flat`);
  }
  const viewBox = `0 0 ${icon.width ?? iconSet.width} ${icon.height ?? iconSet.height}`;
  return [name, `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${icon.body}</svg>`];
}

function readDrawing(fileName: string): PictureEntry {
  const source = readFileSync(path.join(DRAWING_DIRECTORY, fileName), 'utf8');
  return [path.basename(fileName, '.svg'), source.replace(/>\s+/g, '>')];
}

/** Returns one SVG document per picture name: the listed Fluent emoji, then the app's drawings. */
export function buildPictureTable(): Record<string, string> {
  const drawingFileNames = readdirSync(DRAWING_DIRECTORY)
    .filter(fileName => fileName.endsWith('.svg'))
    .sort();
  return Object.fromEntries([
    ...FLUENT_EMOJI_NAMES.map(readFluentEmoji),
    ...drawingFileNames.map(readDrawing),
  ]);
}
