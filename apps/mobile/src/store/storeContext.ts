import type { SqlConnection } from '../services/types';
import type { AudioFiles } from './files/audioFiles';

export interface StoreContext {
  connection: SqlConnection;
  audioFiles: AudioFiles;
  getCurrentTime: () => Date;
}
