import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

const BACKGROUND_CLASSES = {
  secondary: 'bg-muted',
  streak: 'bg-streak-subtle',
  'low-class': 'bg-low-class-subtle',
  'high-class': 'bg-high-class-subtle',
};

interface BadgeProps {
  title: string;
  /** What a screen reader says, where the title alone is ambiguous. */
  label?: string;
  color?: keyof typeof BACKGROUND_CLASSES;
  leading?: ReactNode;
}

export function Badge({ title, label, color = 'secondary', leading }: BadgeProps): ReactNode {
  return (
    <View
      {...(label !== undefined && { accessible: true, role: 'img', 'aria-label': label })}
      className={clsx(
        'flex-row items-center gap-1 rounded-tag px-2 py-1',
        BACKGROUND_CLASSES[color],
      )}
    >
      {leading}
      <Typography variant="badge" color={color}>
        {title}
      </Typography>
    </View>
  );
}
