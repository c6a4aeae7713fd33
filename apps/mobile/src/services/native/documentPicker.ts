import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import type { DocumentPicker } from '../types';
import { copyToCache } from './copyToCache';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    try {
      // A JSON filter would hide the files that Android labels application/octet-stream.
      const [{ uri }] = await pick({ mode: 'import', type: types.allFiles });
      return await copyToCache(uri);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
