import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Linking } from 'react-native';
import type { IncomingFiles, Unsubscribe } from '../types';
import { copyToCache } from './copyToCache';
import { createIncomingFiles } from './incomingFiles';

jest.mock('./copyToCache', () => ({
  copyToCache: jest.fn(async (uri: string) => ({ path: `/cache/${uri.split('/').pop()}` })),
}));

const urlListeners = new Set<(event: { url: string }) => void>();
const onError = jest.fn();
let incomingFiles: IncomingFiles;
let reportedPaths: string[];

function subscribe(): Unsubscribe {
  return incomingFiles.subscribe(file => reportedPaths.push(file.path), onError);
}

async function launchWithUrl(url: string | null): Promise<Unsubscribe> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const unsubscribe = subscribe();
  await flushPromises();
  return unsubscribe;
}

async function emitUrl(url: string): Promise<void> {
  urlListeners.forEach(listener => listener({ url }));
  await flushPromises();
}

beforeEach(() => {
  urlListeners.clear();
  (Linking.addEventListener as jest.Mock).mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
  AppState.currentState = 'active';
  reportedPaths = [];
  incomingFiles = createIncomingFiles();
});

test('reports the file that launched the app', async () => {
  await launchWithUrl('content://chat/1');

  expect(reportedPaths).toEqual(['/cache/1']);
});

test('reports a file each time that it is opened while the app runs', async () => {
  await launchWithUrl(null);
  await emitUrl('file:///tmp/2');
  await emitUrl('file:///tmp/2');

  expect(reportedPaths).toEqual(['/cache/2', '/cache/2']);
});

test('does not report the launch file to a later subscriber', async () => {
  const unsubscribe = await launchWithUrl('content://chat/1');
  unsubscribe();
  subscribe();
  await flushPromises();

  expect(reportedPaths).toEqual(['/cache/1']);
});

test('keeps the launch file when the first subscriber unsubscribes immediately', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('content://chat/1');
  incomingFiles.subscribe(jest.fn(), onError)();
  subscribe();
  await flushPromises();

  expect(reportedPaths).toEqual(['/cache/1']);
});

test('reports the launch file of a new activity in the same process', async () => {
  const unsubscribe = await launchWithUrl('content://chat/1');
  AppState.currentState = 'background';
  unsubscribe();
  await launchWithUrl('content://chat/2');

  expect(reportedPaths).toEqual(['/cache/1', '/cache/2']);
});

test('ignores a URL that is not a file', async () => {
  await launchWithUrl('https://example.test/1');

  expect(reportedPaths).toEqual([]);
});

test('reports a failed copy as an error', async () => {
  const error = new Error('Permission denied');
  jest.mocked(copyToCache).mockRejectedValueOnce(error);

  await launchWithUrl('content://chat/1');

  expect(onError).toHaveBeenCalledWith(error);
});

test('reports nothing after unsubscribing', async () => {
  const unsubscribe = await launchWithUrl(null);
  unsubscribe();
  await emitUrl('content://chat/1');

  expect(reportedPaths).toEqual([]);
});
