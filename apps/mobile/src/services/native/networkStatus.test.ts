import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { NetworkStatus } from '../types';

// The library's JavaScript runs unchanged. As on iOS, the native state omits isInternetReachable.
NativeModules.RNCNetInfo = {
  getCurrentState: async () => ({ type: 'unknown', isConnected: null }),
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
let networkStatus: NetworkStatus;

function emitConnectionChange(isConnected: boolean): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
}

beforeEach(async () => {
  networkStatus = require('./networkStatus').createNetworkStatus();
  await flushPromises();
});

test('is not offline while the state is unknown', () => {
  expect(networkStatus.isOffline()).toBe(false);
});

test('notifies a subscriber after each change of state', () => {
  const offlineStates: boolean[] = [];
  networkStatus.subscribe(() => offlineStates.push(networkStatus.isOffline()));

  emitConnectionChange(false);
  emitConnectionChange(true);

  expect(offlineStates).toEqual([true, false]);
});

test('does not notify a removed subscriber', () => {
  const onChange = jest.fn();
  networkStatus.subscribe(onChange)();

  emitConnectionChange(false);

  expect(onChange).not.toHaveBeenCalled();
});

test('sends no reachability request', () => {
  emitConnectionChange(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});
