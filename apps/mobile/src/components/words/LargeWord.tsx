import type { ReactNode } from 'react';
import { ThaiText } from '../ThaiText';

const SIZE_TIERS = [
  { maximumLength: 5, size: 'shortWord' },
  { maximumLength: 9, size: 'word' },
  { maximumLength: 24, size: 'large' },
] as const;

/** A word as large as its length allows. */
export function LargeWord({ thai, className }: { thai: string; className?: string }): ReactNode {
  const size =
    SIZE_TIERS.find(({ maximumLength }) => thai.length <= maximumLength)?.size ?? 'medium';
  return (
    <ThaiText size={size} isFixedSize className={className}>
      {thai}
    </ThaiText>
  );
}
