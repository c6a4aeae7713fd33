import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PressableSurface } from './PressableSurface';
import { Typography } from './Typography';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-muted">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-target flex-1 p-1"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-tag',
                isSelected && 'bg-raised',
              )}
            >
              <Typography variant="control" color={isSelected ? 'primary' : 'secondary'}>
                {option.title}
              </Typography>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}
