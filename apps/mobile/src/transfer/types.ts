import type { Services } from '../services/types';
import type { Repository } from '../store/types';

export interface TransferContext {
  repository: Repository;
  services: Pick<Services, 'fileSystem' | 'shareSheet' | 'catalogue'>;
}
