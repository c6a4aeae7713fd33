import type { ReactNode } from 'react';
import { useStreakLength } from '../hooks/useProgress';
import { Badge } from './Badge';
import { Picture } from './Picture';

export function StreakBadge({ isVerbose = false }: { isVerbose?: boolean }): ReactNode {
  const streakLength = useStreakLength();
  const label = `${streakLength}-day streak`;
  return (
    <Badge
      title={isVerbose ? label : String(streakLength)}
      label={label}
      color={streakLength > 0 ? 'streak' : 'secondary'}
      leading={<Picture name="fire" size={16} />}
    />
  );
}
