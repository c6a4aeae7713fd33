import svgByName from './pictures.json';

export type PictureName = keyof typeof svgByName;

/** Returns a complete SVG document with a square viewBox and no intrinsic size. */
export function getPictureSvg(name: PictureName): string {
  return svgByName[name];
}
