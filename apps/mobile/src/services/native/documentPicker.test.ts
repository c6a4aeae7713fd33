import { TurboModuleRegistry } from 'react-native';
import type { DocumentPicker } from '../types';
import { fileSystem } from './fileSystem';

jest.mock('./fileSystem', () => ({ fileSystem: { removePath: jest.fn() } }));

// The library's JavaScript runs unchanged over this native module.
const nativeModule = { pick: jest.fn(), keepLocalCopy: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
const documentPicker: DocumentPicker = require('./documentPicker').documentPicker;

beforeEach(() => {
  nativeModule.pick.mockResolvedValue([{ uri: 'content://downloads/7', name: null, size: null }]);
  nativeModule.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///My%20Caches/3F2A/import.json' },
  ]);
});

test('offers files of every type, as copies', async () => {
  await documentPicker.pickFile();

  expect(nativeModule.pick.mock.lastCall[0]).toMatchObject({
    mode: 'import',
    type: ['public.item'],
  });
});

test('copies a file without a name into the cache directory', async () => {
  await documentPicker.pickFile();

  expect(nativeModule.keepLocalCopy).toHaveBeenLastCalledWith({
    files: [{ uri: 'content://downloads/7', fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
});

test('returns a percent-decoded path without a scheme', async () => {
  const file = await documentPicker.pickFile();

  expect(file?.path).toBe('/My Caches/3F2A/import.json');
});

test('removes the directory that was created for the copy', async () => {
  const file = await documentPicker.pickFile();
  await file?.removeCopy();

  expect(fileSystem.removePath).toHaveBeenCalledWith('/My Caches/3F2A');
});

test('resolves with null on cancellation, which iOS reports as a plain object', async () => {
  nativeModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickFile()).toBeNull();
});

test('rejects on any other picker error', async () => {
  nativeModule.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('rejects when the copy resolves with an error status', async () => {
  nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(documentPicker.pickFile()).rejects.toThrow('No space left');
});
