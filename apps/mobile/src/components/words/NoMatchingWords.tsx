import type { PropsWithChildren, ReactNode } from 'react';
import { EmptyState } from '../EmptyState';

export function NoMatchingWords({ children }: PropsWithChildren): ReactNode {
  return (
    <EmptyState
      pictures={['magnifying-glass-tilted-left']}
      title="No words found"
      message="Try another spelling, or search in Thai, romanisation or English."
    >
      {children}
    </EmptyState>
  );
}
