import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorToken } from '../theme/tokens';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Typography } from './Typography';

const APPEARANCES = {
  primary: { className: 'bg-brand', color: 'on-brand' },
  secondary: { className: 'bg-muted', color: 'primary' },
  subtle: { className: 'bg-brand-subtle', color: 'brand' },
  inverse: { className: 'bg-inverse', color: 'on-inverse' },
  danger: { className: 'bg-danger', color: 'on-inverse' },
  disabled: { className: 'bg-muted', color: 'tertiary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** What a screen reader says, where the title alone is ambiguous. */
  label?: string;
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  title,
  onPress,
  label = title,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactNode {
  const appearance = APPEARANCES[isDisabled ? 'disabled' : variant];
  return (
    <PressableSurface
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control py-1',
        isCompact ? 'min-h-target px-3' : 'min-h-button px-4',
        appearance.className,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={isCompact ? 18 : 20} color={appearance.color} />}
      <Typography
        variant={isCompact ? 'control' : 'heading'}
        color={appearance.color}
        className="shrink text-center"
      >
        {title}
      </Typography>
    </PressableSurface>
  );
}
