import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorToken } from '../theme/tokens';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  className?: string;
}

export function IconButton({ icon, label, onPress, color, className }: IconButtonProps): ReactNode {
  return (
    <PressableSurface
      label={label}
      onPress={() => onPress()}
      className={clsx('h-target w-target items-center justify-center rounded-full', className)}
    >
      <Icon icon={icon} color={color} />
    </PressableSurface>
  );
}
