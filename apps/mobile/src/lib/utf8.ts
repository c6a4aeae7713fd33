// A byte string holds one byte per character, as atob returns and btoa expects. The URI built-ins
// convert it natively; Hermes has no TextDecoder, and a JavaScript loop is slow without a JIT.

const MAX_SEQUENCE_LENGTH = 4;
const MIN_LEADING_BYTE = 0xc0;

export function encodeUtf8(text: string): string {
  return unescape(encodeURI(text));
}

/** Throws `URIError` if `byteString` is not valid UTF-8. */
export function decodeUtf8(byteString: string): string {
  return decodeURIComponent(escape(byteString));
}

/** Returns an index near the end of `byteString` that does not split a multi-byte sequence. */
export function findSequenceBoundary(byteString: string): number {
  const { length } = byteString;
  for (let index = length - 1; index > length - MAX_SEQUENCE_LENGTH && index >= 0; index--) {
    if (byteString.charCodeAt(index) >= MIN_LEADING_BYTE) {
      return index;
    }
  }
  return length;
}
