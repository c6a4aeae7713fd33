import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Clip } from './listClips';

/**
 * Writes each of `clips` that has no file, and returns how many it wrote. An existing file may be
 * a real recording, so it is never replaced.
 */
export function writeMissingClips(clips: Clip[], generateAudio: (clip: Clip) => Buffer): number {
  const missingClips = clips.filter(clip => !existsSync(clip.clipPath));
  for (const clip of missingClips) {
    mkdirSync(path.dirname(clip.clipPath), { recursive: true });
    writeFileSync(clip.clipPath, generateAudio(clip), { flag: 'wx' });
  }
  return missingClips.length;
}
