/** A position in the unit square, with y pointing down. */
export interface Point {
  x: number;
  y: number;
}

/** The points between one pen-down and the next pen-up. */
export type Stroke = Point[];

/** The strokes that one code point contributes to a template. */
export interface TemplatePart {
  codePoint: string;
  strokeIndices: number[];
  /** The direction of the head as seen on screen; null where the character has no head. */
  firstLoop: 'clockwise' | 'anticlockwise' | null;
  /** Strokes whose start, direction or order differs between schools. They get no tips. */
  disputedStrokeIndices: number[];
  /** The largest stroke count that any school teaches. */
  maximumStrokeCount: number;
}

export interface StrokeTemplate {
  glyph: string;
  /** Centre lines in writing order and direction. */
  strokes: Stroke[];
  parts: TemplatePart[];
  /** The y of each ruled line. A line can lie outside 0–1 for an enlarged glyph such as ๐. */
  baselineY: number;
  bodyHeightY: number;
  /** The dotted circle that stands for a consonant. It is displayed and never scored. */
  placeholder: { center: Point; radius: number } | null;
}

/** The authored form of one code point. */
export interface GlyphDefinition {
  /** One path a stroke, in Sarabun Regular's font units with y pointing up. See `samplePath`. */
  paths: string[];
  firstLoop: TemplatePart['firstLoop'];
  disputedStrokeIndices?: number[];
}
