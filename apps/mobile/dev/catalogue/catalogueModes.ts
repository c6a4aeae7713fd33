/** The URL path under which the development server serves the catalogue. */
export const CATALOGUE_PATH = '/catalogue';

/**
 * Variants of the catalogue, each served under `${CATALOGUE_PATH}/<mode>/`:
 * - timeout: no request gets a response.
 * - error: every request gets status 500.
 * - package-error: the index is served, and packages get status 500.
 * - truncated: the index is served, and a package's connection closes after half of its body.
 * - slow: a package's body takes about 6 seconds.
 * - updated: every collection has its next version, with one word removed and one added.
 */
export const CATALOGUE_MODES = [
  'timeout',
  'error',
  'package-error',
  'truncated',
  'slow',
  'updated',
] as const;

export type CatalogueMode = (typeof CATALOGUE_MODES)[number];
