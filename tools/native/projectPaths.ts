import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const NODE_MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
export const ASSETS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets');
export const FONTS_DIRECTORY = path.join(ASSETS_DIRECTORY, 'fonts');
