import { TurboModuleRegistry } from 'react-native';
import type { ShareSheet } from '../types';

// The library's JavaScript runs unchanged over this native module.
const nativeModule = { getConstants: () => ({}), open: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
const shareSheet: ShareSheet = require('./shareSheet').shareSheet;

test('shares a percent-encoded file URL with the JSON media type', async () => {
  nativeModule.open.mockResolvedValue({ success: true });

  await shareSheet.shareFile('/cache/ก 100% #1?.thaiwords.json');

  expect(nativeModule.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/%E0%B8%81%20100%25%20%231%3F.thaiwords.json'],
    type: 'application/json',
  });
});

test('resolves when the sheet is dismissed', async () => {
  nativeModule.open.mockResolvedValue({ success: false });

  await expect(shareSheet.shareFile('/cache/food.thaiwords.json')).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  nativeModule.open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareFile('/cache/food.thaiwords.json')).rejects.toThrow('not_available');
});
