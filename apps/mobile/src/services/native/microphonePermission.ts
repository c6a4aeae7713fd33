import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { MicrophonePermission, PermissionStatus } from '../types';

function getPermission(): Permission {
  return Platform.OS === 'android' ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE;
}

function convertStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

/** On Android only requestAccess can report `blocked`; getStatus reports it as `denied`. */
export const microphonePermission: MicrophonePermission = {
  getStatus: async () => convertStatus(await check(getPermission())),
  requestAccess: async () => convertStatus(await request(getPermission())),
  openSystemSettings: () => openSettings('application'),
};
