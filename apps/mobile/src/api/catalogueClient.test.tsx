import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { buildEntry, buildFile } from '../../test/fixtures/storeFixtures';
import { fetchPackageText, type DownloadOptions } from './catalogueClient';

// axios runs over React Native's own XMLHttpRequest, and the tests emit the native module's events.
// The .tsx extension selects the Jest project that can load React Native.
jest.mock('axios', () => {
  const request = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest');
  globalThis.XMLHttpRequest = request.default;
  return jest.requireActual('axios/dist/browser/axios.cjs');
});

const REQUEST_ID = 1;
const CONFIG = { baseUrl: 'https://catalogue.invalid', allowsHttp: false };
const ENTRY = buildEntry(buildFile([]), { sizeBytes: 8 });
/** Android sends this as both the progress and the total of a text response. */
const UNKNOWN_BYTE_COUNT = -1;

NativeModules.Networking.sendRequest.mockImplementation(
  (_: unknown, onCreated: (requestId: number) => void) => onCreated(REQUEST_ID),
);

function emitEvent(name: string, ...values: unknown[]): void {
  DeviceEventEmitter.emit(name, [REQUEST_ID, ...values]);
}

function emitText(text: string, loaded = UNKNOWN_BYTE_COUNT, total = UNKNOWN_BYTE_COUNT): void {
  emitEvent('didReceiveNetworkIncrementalData', text, loaded, total);
}

async function downloadPackage(emitBody: () => void, options: DownloadOptions = {}) {
  const download = fetchPackageText(CONFIG, ENTRY, options);
  await flushPromises();
  emitEvent('didReceiveNetworkResponse', 200, {}, ENTRY.packageUrl);
  emitBody();
  emitEvent('didCompleteNetworkResponse', null);
  return download;
}

test.each([
  ['iOS', 4, 8],
  ['Android', UNKNOWN_BYTE_COUNT, UNKNOWN_BYTE_COUNT],
])('reports progress from the events of %s', async (_, loaded, total) => {
  const onProgress = jest.fn();
  expect(await downloadPackage(() => emitText('half', loaded, total), { onProgress })).toBe('half');
  expect(onProgress).toHaveBeenLastCalledWith(0.5);
});

test('aborts an oversized body whose events have no byte count', async () => {
  await expect(downloadPackage(() => emitText('more than 8 bytes'))).rejects.toThrow(
    'The download does not match the catalogue',
  );
  expect(NativeModules.Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('a connection cut after status 200 is a network error', async () => {
  const download = downloadPackage(() => {
    emitText('ha');
    emitText('lf');
    emitEvent('didCompleteNetworkResponse', 'unexpected end of stream');
  });
  await expect(download).rejects.toThrow('The connection was lost or is too slow');
});

test('asks the HTTP cache to revalidate', async () => {
  await downloadPackage(() => emitText('complete'));
  expect(NativeModules.Networking.sendRequest.mock.calls[0][0].headers).toMatchObject({
    'cache-control': 'no-cache',
  });
});
