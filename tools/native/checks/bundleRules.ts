export interface ReleaseBundle {
  /** Relative to the repository root, with forward slashes. */
  modulePaths: string[];
  bytecodeBytes: number;
  assetBytes: number;
}

const BYTES_PER_MEGABYTE = 1_000_000;
const BYTECODE_LIMIT_BYTES = 6 * BYTES_PER_MEGABYTE;
const ASSET_LIMIT_BYTES = 5 * BYTES_PER_MEGABYTE;

const ENTRY_POINT_PATH = 'apps/mobile/index.js';
const FORBIDDEN_MODULE_PATTERNS = [
  /^(apps\/mobile\/(dev|test)|tools)\//,
  /^(apps|packages)\/.*\.test\.tsx?$/,
  /(^|\/)node_modules\/(sql\.js|react-native-web)\//,
];

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function checkSize(name: string, byteCount: number, limitBytes: number): string[] {
  return byteCount < limitBytes
    ? []
    : [
        `${name} is ${formatMegabytes(byteCount)}; it must be under ${formatMegabytes(limitBytes)}.`,
      ];
}

function checkModules(modulePaths: string[]): string[] {
  // If the source map's path format changed, no pattern would match and the check would pass.
  if (!modulePaths.includes(ENTRY_POINT_PATH)) {
    return [`The source map does not list ${ENTRY_POINT_PATH}.`];
  }
  return modulePaths
    .filter(modulePath => FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)))
    .map(modulePath => `The bundle contains the development module ${modulePath}.`);
}

export function checkBundle({ modulePaths, bytecodeBytes, assetBytes }: ReleaseBundle): string[] {
  return [
    ...checkModules(modulePaths),
    ...checkSize('Bytecode size', bytecodeBytes, BYTECODE_LIMIT_BYTES),
    ...checkSize('Asset size', assetBytes, ASSET_LIMIT_BYTES),
  ];
}
