import type { CatalogueEntry } from '@akson/collection-format';
import axios from 'axios';
import {
  createTestStore,
  listClipContents,
  takeSnapshot,
  type TestStore,
} from '../../test/fixtures/createTestStore';
import { startTestServer, type TestServer } from '../../test/fixtures/startTestServer';
import { buildEntry, buildFile, buildFileWord } from '../../test/fixtures/storeFixtures';
import { installCatalogueEntry, refreshCatalogue } from './catalogue';

const FILE = buildFile([buildFileWord('แมว', 'cat', 'meow'), buildFileWord('หมา', 'dog', 'woof')]);
const PACKAGE_BYTES = Buffer.from(JSON.stringify(FILE));
const FIRST_HALF = PACKAGE_BYTES.subarray(0, PACKAGE_BYTES.length / 2);
const DOWNLOAD_FAILED = 'Download failed — try again';
const MISMATCH = 'The download does not match the catalogue';

let server: TestServer;
let store: TestStore;
let entry: CatalogueEntry;

beforeEach(async () => {
  server = await startTestServer();
  store = await createTestStore();
  store.services.catalogue.baseUrl = server.baseUrl;
  entry = buildEntry(FILE, { packageUrl: `${server.baseUrl}/animals.thaiwords.json` });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.stopServer();
});

function serveBody(body: string | Buffer, status = 200): void {
  server.sendResponse = response => response.writeHead(status).end(body);
}

function refreshWithEntries(...entries: object[]): Promise<unknown> {
  serveBody(JSON.stringify({ entries }));
  return refreshCatalogue(store);
}

async function expectFailureWithoutChange(
  operation: () => Promise<unknown>,
  expectedError: object,
) {
  const snapshot = takeSnapshot(store);
  await expect(operation()).rejects.toMatchObject(expectedError);
  expect(takeSnapshot(store)).toEqual(snapshot);
}

describe('refreshCatalogue', () => {
  test('replaces the cached entries, in the index’s order', async () => {
    await refreshWithEntries({ ...entry, id: 'withdrawn' });
    await refreshWithEntries({ ...entry, id: 'zoo' }, entry);
    expect(await store.repository.catalogue.listEntries()).toEqual([
      { ...entry, id: 'zoo', installedVersion: null, collectionId: null },
      { ...entry, installedVersion: null, collectionId: null },
    ]);
    expect(server.requestedPaths).toEqual(['/catalogue.json', '/catalogue.json']);
  });

  test.each([
    ['<html>Sign in to Wi-Fi</html>', 200, 'The server sent a damaged list'],
    ['{"entries":[{"id":"a"}]}', 200, 'The server sent a damaged list'],
    ['', 503, 'The server answered with error 503'],
  ])('keeps the cached entries after %p with status %i', async (body, status, detail) => {
    await refreshWithEntries(entry);
    serveBody(body, status);
    await expectFailureWithoutChange(() => refreshCatalogue(store), {
      message: 'Couldn’t load the catalogue',
      detail,
    });
  });
});

describe('installCatalogueEntry', () => {
  const installEntry = () => installCatalogueEntry(store, entry);

  beforeEach(() => serveBody(PACKAGE_BYTES));

  test('installs the words and leaves no file but their clips', async () => {
    expect(await installEntry()).toMatchObject({ name: 'Animals', wordCount: 2 });
    expect([listClipContents(store), store.files.size]).toEqual([['meow', 'woof'], 2]);
  });

  test('reports the download, the write, the validation and the import in turn', async () => {
    const percentages = new Set<number>();
    await installCatalogueEntry(store, entry, {
      onProgress: fraction => percentages.add(Math.round(fraction * 100)),
    });
    expect([...percentages]).toEqual([70, 75, 78, 79, 80, 90, 100]);
  });

  test('the list shows the installed version beside a newer one', async () => {
    const { id } = await installEntry();
    expect(await refreshWithEntries({ ...entry, version: 2 })).toMatchObject([
      { version: 2, installedVersion: 1, collectionId: id },
    ]);
  });

  test('a deleted collection is no longer listed as installed', async () => {
    await store.repository.collections.deleteCollection((await installEntry()).id);
    expect(await refreshWithEntries(entry)).toMatchObject([{ installedVersion: null }]);
  });

  test('two simultaneous downloads install one collection', async () => {
    await Promise.all([installEntry(), installEntry()]);
    expect(await store.repository.collections.listCollections()).toMatchObject([{ wordCount: 2 }]);
  });

  test('a connection cut halfway changes nothing', async () => {
    server.sendResponse = response => {
      response.writeHead(200, { 'Content-Length': PACKAGE_BYTES.length });
      response.write(FIRST_HALF, () => response.destroy());
    };
    await expectFailureWithoutChange(installEntry, { message: DOWNLOAD_FAILED, code: 'network' });
  });

  test.each([
    ['a refusal', 'The server answered with error 500', '', 500],
    ['a truncated body', 'The file is incomplete, damaged or not JSON', FIRST_HALF, 200],
  ])('%s changes nothing', async (_, detail, body, status) => {
    serveBody(body, status);
    await expectFailureWithoutChange(installEntry, { message: DOWNLOAD_FAILED, detail });
  });

  test.each([{ wordCount: 3 }, { sizeBytes: 9999 }, { sizeBytes: 10 }])(
    'a package that disagrees with %j in its entry changes nothing',
    async overrides => {
      Object.assign(entry, overrides);
      await expectFailureWithoutChange(installEntry, {
        message: DOWNLOAD_FAILED,
        detail: MISMATCH,
      });
    },
  );

  test('an oversized body is abandoned before it ends', async () => {
    server.sendResponse = response => response.write(Buffer.alloc(10_000));
    await expectFailureWithoutChange(installEntry, { detail: MISMATCH });
  });

  test('a release build never requests an HTTP package', async () => {
    store.services.catalogue.allowsHttp = false;
    await expectFailureWithoutChange(installEntry, {
      message: DOWNLOAD_FAILED,
      code: 'insecureUrl',
    });
    expect(server.requestedPaths).toEqual([]);
  });

  function installUntilFraction(cancelFraction: number): Promise<unknown> {
    const controller = new AbortController();
    return installCatalogueEntry(store, entry, {
      signal: controller.signal,
      onProgress: fraction => fraction >= cancelFraction && controller.abort(),
    });
  }

  test('canceling during the download changes nothing', async () => {
    server.sendResponse = response => response.write(FIRST_HALF);
    await expectFailureWithoutChange(() => installUntilFraction(0.1), { code: 'canceled' });
  });

  test('canceling while clips are written changes nothing', async () => {
    await expectFailureWithoutChange(() => installUntilFraction(0.9), { code: 'canceled' });
  });
});

test('the timeouts are 10 s for the index and 60 s for a package', async () => {
  const get = jest.spyOn(axios, 'get').mockRejectedValue(new axios.AxiosError('', 'ECONNABORTED'));
  await expect(refreshCatalogue(store)).rejects.toMatchObject({ code: 'network' });
  await expect(installCatalogueEntry(store, entry)).rejects.toMatchObject({ code: 'network' });
  expect(get.mock.calls.map(([, options]) => options?.timeout)).toEqual([10_000, 60_000]);
});
