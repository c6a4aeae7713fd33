import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer, get, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { catalogueIndexSchema, parseCollectionFile } from '@akson/collection-format';
import { createTestSource } from '../../../catalogue/src/createTestSource';
import { createCatalogueHandler } from './createCatalogueHandler';

const sourceDirectory = createTestSource();
const handleRequest = createCatalogueHandler(sourceDirectory);
const server = createServer(handleRequest);
let origin: string;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(() => {
  server.close().closeAllConnections();
  rmSync(sourceDirectory, { recursive: true });
});

async function fetchEntries(directoryPath: string) {
  const response = await fetch(`${origin}${directoryPath}/catalogue.json`);
  return catalogueIndexSchema.parse(await response.json()).entries;
}

/** Reads a response until its connection or its body ends. */
async function readChunks(url: string) {
  const [response] = (await once(get(url), 'response')) as [IncomingMessage];
  const chunks: Buffer[] = [];
  response.on('data', chunk => chunks.push(chunk));
  await new Promise(resolve => response.on('close', resolve));
  return { chunks, isComplete: response.complete };
}

describe('without a mode', () => {
  it('lists package URLs on the host of the request', async () => {
    const entries = await fetchEntries('/catalogue');

    expect(entries.map(entry => entry.packageUrl)).toEqual([
      `${origin}/catalogue/food-v3.thaiwords.json`,
      `${origin}/catalogue/animals-v1.thaiwords.json`,
    ]);
  });

  it('serves the index with no-cache, whatever the query', async () => {
    const response = await fetch(`${origin}/catalogue/catalogue.json?a=1`);

    expect(response.status).toBe(200);
    expect(response.headers.get('Cache-Control')).toBe('no-cache');
  });

  it('serves a valid package of the listed size', async () => {
    const [entry] = await fetchEntries('/catalogue');
    const text = await (await fetch(entry.packageUrl)).text();

    expect(Buffer.byteLength(text)).toBe(entry.sizeBytes);
    expect(parseCollectionFile(text).words.map(word => word.meaning)).toEqual(['rice', 'egg']);
  });

  it.each([
    '/catalogue/food-v2.thaiwords.json',
    '/catalogue/unknown/catalogue.json',
    '/catalogue/collections%2Ffood.json',
    '/index.html',
  ])('answers %s with status 404', async urlPath => {
    expect((await fetch(origin + urlPath)).status).toBe(404);
  });

  it('answers a malformed Host header with status 400', async () => {
    const request = get(`${origin}/catalogue/catalogue.json`, { headers: { Host: 'a b' } });
    const [response] = await once(request, 'response');

    expect(response.statusCode).toBe(400);
  });

  it.each(['/index.html', '/catalogue/catalogueModes.ts'])(
    'passes %s to the next middleware',
    url => {
      const next = jest.fn();

      handleRequest({ url } as IncomingMessage, {} as ServerResponse, next);

      expect(next).toHaveBeenCalledTimes(1);
    },
  );
});

describe('with a mode', () => {
  it('timeout leaves its request unanswered while a later one completes', async () => {
    const abortController = new AbortController();
    const pendingResponse = fetch(`${origin}/catalogue/timeout/catalogue.json`, {
      signal: abortController.signal,
    });
    await once(server, 'request');

    await fetchEntries('/catalogue');
    abortController.abort();

    await expect(pendingResponse).rejects.toMatchObject({ name: 'AbortError' });
  });

  it.each(['catalogue.json', 'food-v3.thaiwords.json'])(
    'error answers %s with status 500',
    async fileName => {
      expect((await fetch(`${origin}/catalogue/error/${fileName}`)).status).toBe(500);
    },
  );

  it('package-error lists packages that answer with status 500', async () => {
    const [entry] = await fetchEntries('/catalogue/package-error');

    expect((await fetch(entry.packageUrl)).status).toBe(500);
  });

  it('truncated closes the connection after half of a package', async () => {
    const [entry] = await fetchEntries('/catalogue/truncated');

    const { chunks, isComplete } = await readChunks(entry.packageUrl);

    expect(isComplete).toBe(false);
    expect(Buffer.concat(chunks)).toHaveLength(Math.floor(entry.sizeBytes / 2));
  });

  it('slow delivers a whole package in several chunks', async () => {
    const [entry] = await fetchEntries('/catalogue/slow');

    const { chunks } = await readChunks(entry.packageUrl);

    expect(chunks.length).toBeGreaterThan(5);
    expect(parseCollectionFile(Buffer.concat(chunks).toString()).name).toBe('Food');
  });

  it('updated increments every version', async () => {
    const entries = await fetchEntries('/catalogue/updated');

    expect(entries.map(entry => entry.version)).toEqual([4, 2]);
  });

  it('updated replaces the last word with another that has a clip', async () => {
    const [entry] = await fetchEntries('/catalogue/updated');

    const { words } = parseCollectionFile(await (await fetch(entry.packageUrl)).text());

    expect(words.map(word => word.meaning)).toEqual(['rice', 'cat']);
    expect(words[1].audio?.base64).toBe(btoa('cat clip'));
  });
});
