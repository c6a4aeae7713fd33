import sharp, { type Sharp } from 'sharp';
import type { VectorImage } from './logo';

export function formatSvg({ size, layers }: VectorImage): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">`,
    ...layers.map(({ color, pathData }) => `  <path fill="${color}" d="${pathData}"/>`),
    '</svg>\n',
  ].join('\n');
}

export function formatVectorDrawable({ size, layers }: VectorImage): string {
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${size}dp" android:height="${size}dp"`,
    `    android:viewportWidth="${size}" android:viewportHeight="${size}">`,
    ...layers.map(
      ({ color, pathData }) =>
        `    <path android:fillColor="${color}" android:pathData="${pathData}" />`,
    ),
    '</vector>\n',
  ].join('\n');
}

export function renderPng(image: VectorImage, scale = 1): Sharp {
  return sharp(Buffer.from(formatSvg(image)))
    .resize(image.size * scale)
    .png();
}
