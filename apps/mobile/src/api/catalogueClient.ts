import { catalogueIndexSchema, type CatalogueEntry } from '@akson/collection-format';
import axios, { isAxiosError, type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';
import type { ProgressListener } from '../lib/progressReporter';
import type { CatalogueConfig } from '../services/types';

const INDEX_TIMEOUT_MS = 10_000;
const PACKAGE_TIMEOUT_MS = 60_000;
/** Phones cache responses, which would hide a new index and make a retry repeat a bad package. */
const REQUEST_HEADERS = { 'Cache-Control': 'no-cache' };

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

/** `message` names the cause in the learner's words. */
export class CatalogueRequestError extends Error {
  readonly code: 'network' | 'server' | 'insecureUrl' | 'invalidResponse';

  constructor(code: CatalogueRequestError['code'], message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'CatalogueRequestError';
    this.code = code;
  }
}

function toRequestError(error: unknown): CatalogueRequestError {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (status !== undefined && status >= 300) {
    return new CatalogueRequestError('server', `The server answered with error ${status}`, error);
  }
  // Android reports a timeout as a network error, so the two share one message.
  return new CatalogueRequestError('network', 'The connection was lost or is too slow', error);
}

/** Requests text, because axios would resolve malformed JSON as a string rather than reject it. */
async function fetchText(
  config: CatalogueConfig,
  url: string,
  options: AxiosRequestConfig,
): Promise<string> {
  if (!config.allowsHttp && !url.startsWith('https://')) {
    throw new CatalogueRequestError('insecureUrl', 'The address is not secure (HTTPS)');
  }
  try {
    const response = await axios.get<string>(url, {
      ...options,
      headers: REQUEST_HEADERS,
      responseType: 'text',
    });
    return response.data;
  } catch (error) {
    throw toRequestError(error);
  }
}

export async function fetchCatalogueEntries(
  config: CatalogueConfig,
  signal?: AbortSignal,
): Promise<CatalogueEntry[]> {
  const url = `${config.baseUrl}/catalogue.json`;
  const text = await fetchText(config, url, { timeout: INDEX_TIMEOUT_MS, signal });
  try {
    return catalogueIndexSchema.parse(JSON.parse(text)).entries;
  } catch (error) {
    throw new CatalogueRequestError('invalidResponse', 'The server sent a damaged list', error);
  }
}

/**
 * Android reports no byte count for a text response. The length of the text so far is a close lower
 * bound, because a package is mostly base64.
 */
function getLoadedByteCount({ loaded, event }: AxiosProgressEvent): number {
  return Math.max(loaded, event?.target?.response.length ?? 0);
}

/** Stops the transfer as soon as the body is larger than `entry.sizeBytes`. */
export async function fetchPackageText(
  config: CatalogueConfig,
  entry: CatalogueEntry,
  { signal, onProgress }: DownloadOptions,
): Promise<string> {
  // axios ignores maxContentLength on phones, and React Native has no AbortSignal.any.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal?.addEventListener('abort', abortRequest);
  let isOversized = false;
  try {
    return await fetchText(config, entry.packageUrl, {
      timeout: PACKAGE_TIMEOUT_MS,
      signal: signal?.aborted ? signal : controller.signal,
      onDownloadProgress: event => {
        const fraction = getLoadedByteCount(event) / entry.sizeBytes;
        if (fraction > 1) {
          isOversized = true;
          abortRequest();
        } else {
          onProgress?.(fraction);
        }
      },
    });
  } catch (error) {
    throw isOversized ? createMismatchError() : error;
  } finally {
    signal?.removeEventListener('abort', abortRequest);
  }
}

export function createMismatchError(): CatalogueRequestError {
  return new CatalogueRequestError('invalidResponse', 'The download does not match the catalogue');
}
