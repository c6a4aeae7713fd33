import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { microphonePermission } from './microphonePermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 'android.permission.RECORD_AUDIO'],
  ['ios', 'ios.permission.MICROPHONE'],
] as const)('on %s, requests %s', async (platform, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await microphonePermission.requestAccess()).toBe('blocked');
  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test('reads the status without showing a prompt', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');

  expect(await microphonePermission.getStatus()).toBe('denied');
  expect(request).not.toHaveBeenCalled();
});

test("opens the app's page in the system settings", async () => {
  await microphonePermission.openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
