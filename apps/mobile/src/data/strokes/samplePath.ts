import type { Point, Stroke } from './types';

/** The largest distance between a curve and its polyline, in font units. */
const FLATNESS_TOLERANCE = 0.25;
/** Straight segments are subdivided too, so that smoothing a polyline keeps its corners. */
const MAXIMUM_LINE_STEP = 40;
const COMMAND_PATTERN = /[A-Z][^A-Z]*/g;

function appendLine(points: Stroke, start: Point, [endX, endY]: number[]): void {
  const deltaX = endX - start.x;
  const deltaY = endY - start.y;
  const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / MAXIMUM_LINE_STEP);
  for (let step = 1; step <= stepCount; step++) {
    const t = step / stepCount;
    points.push({ x: start.x + deltaX * t, y: start.y + deltaY * t });
  }
}

function appendCubic(points: Stroke, start: Point, [x1, y1, x2, y2, x3, y3]: number[]): void {
  const { x: x0, y: y0 } = start;
  // Wang's formula bounds the step count by the second differences of the control points.
  const secondDifference = Math.max(
    Math.hypot(x0 - 2 * x1 + x2, y0 - 2 * y1 + y2),
    Math.hypot(x1 - 2 * x2 + x3, y1 - 2 * y2 + y3),
  );
  const stepCount = Math.floor(Math.sqrt((0.75 * secondDifference) / FLATNESS_TOLERANCE)) + 1;
  for (let step = 1; step <= stepCount; step++) {
    const t = step / stepCount;
    const u = 1 - t;
    points.push({
      x: u * u * (u * x0 + 3 * t * x1) + t * t * (3 * u * x2 + t * x3),
      y: u * u * (u * y0 + 3 * t * y1) + t * t * (3 * u * y2 + t * y3),
    });
  }
}

function appendArc(points: Stroke, start: Point, [centerX, centerY, degrees]: number[]): void {
  const radius = Math.hypot(start.x - centerX, start.y - centerY);
  const startAngle = Math.atan2(start.y - centerY, start.x - centerX);
  const sweep = (degrees * Math.PI) / 180;
  const stepCount = Math.ceil(Math.abs(sweep) / Math.sqrt((8 * FLATNESS_TOLERANCE) / radius));
  for (let step = 1; step <= stepCount; step++) {
    const angle = startAngle + (sweep * step) / stepCount;
    points.push({ x: centerX + radius * Math.cos(angle), y: centerY + radius * Math.sin(angle) });
  }
}

function appendCommand(points: Stroke, command: string): void {
  const values = command.slice(1).trim().split(' ').map(Number);
  const start = points[points.length - 1];
  switch (`${command[0]}/${values.length}`) {
    case 'M/2':
      points.push({ x: values[0], y: values[1] });
      return;
    case 'L/2':
      return appendLine(points, start, values);
    case 'H/1':
      return appendLine(points, start, [values[0], start.y]);
    case 'V/1':
      return appendLine(points, start, [start.x, values[0]]);
    case 'C/6':
      return appendCubic(points, start, values);
    case 'O/3':
      return appendArc(points, start, values);
    default:
      throw new Error(`Unsupported path command or argument count: "${command.trim()}"`);
  }
}

/**
 * Converts a path to a polyline in the same coordinates (font units, y pointing up).
 *
 * `path` uses SVG's absolute M, L, H, V and C commands and one addition that keeps heads exactly
 * round: `O centerX centerY degrees` is a circular arc from the current point, anticlockwise for
 * positive `degrees`.
 */
export function samplePath(path: string): Stroke {
  const points: Stroke = [];
  path.match(COMMAND_PATTERN)?.forEach(command => appendCommand(points, command));
  return points;
}
