import type { ServerResponse } from 'node:http';
import { setTimeout } from 'node:timers/promises';

const SLOW_CHUNK_COUNT = 30;
const SLOW_CHUNK_INTERVAL_MS = 200;

function writeHeaders(response: ServerResponse, statusCode: number, sizeBytes: number): void {
  response.writeHead(statusCode, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': sizeBytes,
    'Cache-Control': 'no-cache',
  });
}

export function sendStatus(response: ServerResponse, statusCode: number): void {
  writeHeaders(response, statusCode, 0);
  response.end();
}

export function sendBody(response: ServerResponse, body: Buffer): void {
  writeHeaders(response, 200, body.length);
  response.end(body);
}

/** Declares the full length of `body`, then closes the connection after half of it. */
export function sendTruncatedBody(response: ServerResponse, body: Buffer): void {
  writeHeaders(response, 200, body.length);
  response.write(body.subarray(0, Math.floor(body.length / 2)), () => response.destroy());
}

export async function sendSlowBody(response: ServerResponse, body: Buffer): Promise<void> {
  writeHeaders(response, 200, body.length);
  const chunkSize = Math.ceil(body.length / SLOW_CHUNK_COUNT);
  for (let offset = 0; offset < body.length && !response.destroyed; offset += chunkSize) {
    response.write(body.subarray(offset, offset + chunkSize));
    await setTimeout(SLOW_CHUNK_INTERVAL_MS);
  }
  response.end();
}
