import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeMissingClips } from './writeMissingClips';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'akson-clips-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

it('writes a missing clip and its directory', () => {
  const clip = { clipPath: path.join(directory, 'audio/maa0.m4a'), romanization: 'maa' };

  expect(writeMissingClips([clip], ({ romanization }) => Buffer.from(romanization))).toBe(1);
  expect(readFileSync(clip.clipPath, 'utf8')).toBe('maa');
});

it('keeps a recording that has the name of a clip', () => {
  const clip = { clipPath: path.join(directory, 'maa0.m4a'), romanization: 'maa' };
  writeFileSync(clip.clipPath, 'recorded');

  expect(writeMissingClips([clip], () => Buffer.from('synthetic'))).toBe(0);
  expect(readFileSync(clip.clipPath, 'utf8')).toBe('recorded');
});

it('leaves no file when encoding fails', () => {
  const clip = { clipPath: path.join(directory, 'maa0.m4a'), romanization: 'maa' };
  const generateAudio = () => {
    throw new Error('Encoder failed');
  };

  expect(() => writeMissingClips([clip], generateAudio)).toThrow('Encoder failed');
  expect(readdirSync(directory)).toEqual([]);
});
