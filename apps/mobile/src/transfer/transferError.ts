import { InvalidCollectionFileError } from '@akson/collection-format';
import { CatalogueRequestError } from '../api/catalogueClient';

type TransferErrorCode =
  | CatalogueRequestError['code']
  | 'invalidFile'
  | 'limitExceeded'
  | 'storage'
  | 'shareSheet'
  | 'canceled';

interface Failure {
  code: TransferErrorCode;
  detail: string;
}

/**
 * The only error that the functions in this directory reject with. A screen shows `message`, then
 * `detail` on a second line, and shows nothing when `code` is `canceled`.
 */
export class TransferError extends Error implements Failure {
  readonly code: TransferErrorCode;
  readonly detail: string;

  constructor(message: string, { code, detail }: Failure, cause?: unknown) {
    super(message, { cause });
    this.name = 'TransferError';
    this.code = code;
    this.detail = detail;
  }
}

function describeFailure(error: unknown): Failure {
  if (error instanceof InvalidCollectionFileError) {
    return { code: 'invalidFile', detail: error.reason };
  }
  if (error instanceof CatalogueRequestError) {
    return { code: error.code, detail: error.message };
  }
  return { code: 'storage', detail: 'Your phone’s storage is full or could not be read' };
}

export function toTransferError(message: string, error: unknown): TransferError {
  return error instanceof TransferError
    ? error
    : new TransferError(message, describeFailure(error), error);
}
