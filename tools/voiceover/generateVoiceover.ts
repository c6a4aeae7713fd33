import path from 'node:path';
import { encodeM4a } from './encodeM4a';
import { listClips, type Clip } from './listClips';
import { synthesizeSpeech } from './synthesizer/synthesizeSpeech';
import { writeMissingClips } from './writeMissingClips';

function generateAudio({ clipPath, romanization }: Clip): Buffer {
  console.log(`${path.relative('.', clipPath)}: ${romanization}`);
  return encodeM4a(synthesizeSpeech(romanization));
}

try {
  const clips = listClips();
  const writtenCount = writeMissingClips(clips, generateAudio);
  console.log(`Wrote ${writtenCount} clips and kept ${clips.length - writtenCount}.`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
