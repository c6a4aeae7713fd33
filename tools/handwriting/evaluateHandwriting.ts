import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import groupBy from 'lodash/groupBy';

import { printTable } from '../benchmark/printTable';
import { type HandwritingSample, parseSamples, selectSplit, SPLITS } from './samples';
import { formatAcceptance, runTrials, type Trial, type TrialKind } from './trials';

const USAGE = `Usage: npm run evaluate:handwriting -- FILE [--split ${SPLITS.join('|')}]`;

const KIND_LABELS: [TrialKind, string][] = [
  ['right', 'The right character'],
  ['random', 'A random other character'],
  ['confusable', 'Another of its confusable group'],
  ['scribble', 'Lines, zigzags, spirals, scribbles'],
];

function loadSamples(): HandwritingSample[] {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { split: { type: 'string', default: 'all' } },
  });
  if (positionals.length !== 1 || !SPLITS.includes(values.split)) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const samples = selectSplit(parseSamples(readFileSync(filePath, 'utf8')), values.split);
  if (samples.length === 0) {
    throw new Error(`No samples in split "${values.split}" of ${filePath}`);
  }
  return samples;
}

function selectKind(trials: Trial[], kind: TrialKind): Trial[] {
  return trials.filter(trial => trial.kind === kind);
}

function printReport(samples: HandwritingSample[]): void {
  const trials = runTrials(samples);
  const writerCount = new Set(samples.map(sample => sample.writer)).size;
  console.log(`${samples.length} samples by ${writerCount} writers, graded in free draw.\n`);
  printTable(
    ['Ink', 'Accepted, % lenient / normal', 'Trials'],
    KIND_LABELS.map(([kind, label]) => {
      const kindTrials = selectKind(trials, kind);
      return [label, formatAcceptance(kindTrials), String(kindTrials.length)];
    }),
  );
  printTable(
    ['Expected', 'Samples', ...KIND_LABELS.map(([, label]) => label)],
    Object.entries(groupBy(trials, trial => trial.glyph)).map(([glyph, glyphTrials]) => [
      glyph,
      String(selectKind(glyphTrials, 'right').length),
      ...KIND_LABELS.map(([kind]) => formatAcceptance(selectKind(glyphTrials, kind))),
    ]),
  );
}

try {
  printReport(loadSamples());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
