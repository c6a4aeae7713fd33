import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import type { ColorToken } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ icon: Shape, size = 22, color = 'primary' }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Shape size={size} color={palette[color]} />
    </View>
  );
}
