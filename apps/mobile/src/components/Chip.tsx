import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Typography } from './Typography';

interface ChipProps {
  title: string;
  onPress: () => void;
  label?: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function Chip({
  title,
  onPress,
  label = title,
  role = 'button',
  isSelected = false,
  icon,
}: ChipProps): ReactNode {
  const color = isSelected ? 'on-inverse' : 'secondary';
  return (
    <PressableSurface
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-h-target min-w-target max-w-full shrink justify-center"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1 rounded-full px-3',
          isSelected ? 'bg-inverse' : 'bg-muted',
        )}
      >
        <Typography variant="control" color={color} numberOfLines={1} className="shrink">
          {title}
        </Typography>
        {icon && <Icon icon={icon} size={16} color={color} />}
      </View>
    </PressableSurface>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-x-1.5">{children}</View>;
}
