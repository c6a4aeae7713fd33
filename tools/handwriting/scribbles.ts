import type { Point, Stroke } from '../../apps/mobile/src/data/strokes/types';
import type { RandomSource } from './random';
import { simulateFinger, transformStrokes } from './simulatedWriting';

function createPoint(random: RandomSource): Point {
  return { x: random(0.1, 0.9), y: random(0.1, 0.9) };
}

export function createLine(random: RandomSource): Stroke {
  return [createPoint(random), createPoint(random)];
}

function createZigzag(random: RandomSource): Stroke {
  const segmentCount = Math.floor(random(4, 13));
  const vertices = Array.from({ length: segmentCount + 1 }, (_, index) => ({
    x: 0.15 + (0.7 * index) / segmentCount,
    y: index % 2 === 0 ? random(0.15, 0.3) : random(0.7, 0.85),
  }));
  return transformStrokes([vertices], { rotation: (Math.floor(random(0, 4)) * Math.PI) / 2 })[0];
}

function createSpiral(random: RandomSource): Stroke {
  const pointCount = 150;
  const startAngle = random(0, 2 * Math.PI);
  const sweep = 2 * Math.PI * random(2, 5) * Math.sign(random(-1, 1));
  return Array.from({ length: pointCount }, (_, index) => {
    const radius = (0.4 * index) / pointCount;
    const angle = startAngle + (sweep * index) / pointCount;
    return { x: 0.5 + radius * Math.cos(angle), y: 0.5 + radius * Math.sin(angle) };
  });
}

function createPolyline(random: RandomSource): Stroke {
  return Array.from({ length: random(5, 16) }, () => createPoint(random));
}

/** A smooth curve of about the length of a letter, whose curvature changes at random. */
function createRandomWalk(random: RandomSource): Stroke {
  const step = 0.03;
  let point = { x: 0.5, y: 0.5 };
  let heading = random(0, 2 * Math.PI);
  let curvature = 0;
  return Array.from({ length: random(50, 150) }, () => {
    curvature = 0.8 * curvature + random(-0.45, 0.45);
    heading += curvature;
    point = { x: point.x + step * Math.cos(heading), y: point.y + step * Math.sin(heading) };
    return point;
  });
}

/** Returns one drawing of each kind of ink that is not a character. */
export function createScribbles(random: RandomSource): Stroke[][] {
  const generators = [createLine, createZigzag, createSpiral, createPolyline, createRandomWalk];
  return generators.map(createStroke => simulateFinger([createStroke(random)], random));
}
