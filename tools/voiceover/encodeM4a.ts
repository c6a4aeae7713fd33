import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SAMPLE_RATE_HZ } from './synthesizer/signal';

const FFMPEG_ARGUMENTS = [
  '-loglevel error',
  `-f f64le -ar ${SAMPLE_RATE_HZ} -ac 1 -i pipe:0`,
  '-c:a aac -b:a 40k -cutoff 9000 -movflags +faststart',
  // Omits the encoder's version, so that equal samples give equal files.
  '-fflags +bitexact -flags:a +bitexact',
].flatMap(group => group.split(' '));

/** Encodes `samples` as AAC in an MPEG-4 file. Requires ffmpeg on PATH. */
export function encodeM4a(samples: Float64Array): Buffer {
  // The MPEG-4 muxer seeks, so it cannot write to a pipe.
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'akson-voiceover-'));
  const outputPath = path.join(outputDirectory, 'clip.m4a');
  try {
    execFileSync('ffmpeg', [...FFMPEG_ARGUMENTS, outputPath], { input: samples });
    return readFileSync(outputPath);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
