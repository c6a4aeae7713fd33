import type { ReactNode } from 'react';
import { ThaiText } from '../ThaiText';

const SHORT_WORD_LENGTH = 9;
const MEDIUM_WORD_LENGTH = 24;

/** A word as large as its length allows. */
export function LargeWord({ thai, className }: { thai: string; className?: string }): ReactNode {
  const longWordSize = thai.length <= MEDIUM_WORD_LENGTH ? 'large' : 'medium';
  return (
    <ThaiText
      size={thai.length <= SHORT_WORD_LENGTH ? 'word' : longWordSize}
      isFixedSize
      className={className}
    >
      {thai}
    </ThaiText>
  );
}
