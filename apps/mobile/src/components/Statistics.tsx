import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

export interface Statistic {
  label: string;
  value: string;
}

/** A row of figures between hairlines. */
export function Statistics({ items }: { items: Statistic[] }): ReactNode {
  return (
    <View className="flex-row border-y border-line py-3">
      {items.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={clsx('flex-1 items-center border-line px-1', index > 0 && 'border-l')}
        >
          <Typography variant="title">{value}</Typography>
          <Typography variant="caption" color="tertiary" className="text-center">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}
