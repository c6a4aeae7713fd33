import compact from 'lodash/compact';
import type { Collection } from '../../../domain/words/types';
import { formatCount } from '../../../lib/format';

const ORIGIN_LABELS: Record<Collection['origin'], string | null> = {
  user: null,
  file: 'Imported',
  catalogue: 'Downloaded',
};

export function describeCollection({ topic, wordCount, origin }: Collection): string {
  return compact([topic, formatCount(wordCount, 'word'), ORIGIN_LABELS[origin]]).join(' · ');
}
