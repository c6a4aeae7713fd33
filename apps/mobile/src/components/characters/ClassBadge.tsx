import type { ConsonantClass } from '@akson/thai';
import type { ReactNode } from 'react';
import { CLASS_LABELS } from '../../domain/reading/labels';
import { Badge } from '../Badge';

const CLASS_COLORS = { low: 'low-class', mid: 'secondary', high: 'high-class' } as const;

export function ClassBadge({
  consonantClass,
}: {
  consonantClass: ConsonantClass | null;
}): ReactNode {
  return (
    consonantClass && (
      <Badge title={CLASS_LABELS[consonantClass]} color={CLASS_COLORS[consonantClass]} />
    )
  );
}
