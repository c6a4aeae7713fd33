import Share from 'react-native-share';
import type { ShareSheet } from '../types';

export const shareSheet: ShareSheet = {
  async shareFile(path) {
    // encodeURI would leave "#" and "?" in a file name unescaped.
    const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
    await Share.open({ url, type: 'application/json', failOnCancel: false });
  },
};
