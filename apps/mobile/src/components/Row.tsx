import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { joinLabels } from '../lib/format';
import type { ColorToken } from '../theme/tokens';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Typography } from './Typography';

export interface RowProps extends PropsWithChildren {
  title: string;
  caption?: string;
  leading?: ReactNode;
}

/** A list row over a hairline. `children` go at its right end. */
export function Row({ title, caption, leading, children }: RowProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-3 border-b border-line py-2.5">
      {leading}
      <View className="flex-1 gap-0.5">
        <Typography variant="heading">{title}</Typography>
        {caption !== undefined && (
          <Typography variant="caption" color="tertiary">
            {caption}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

interface LinkRowProps extends RowProps {
  value?: string;
  /** Needed where `leading` or `children` contains text. */
  label?: string;
  onPress: () => void;
}

export function LinkRow({ value, label, onPress, children, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <PressableSurface
      label={label ?? joinLabels(rowProps.title, rowProps.caption, value)}
      onPress={() => onPress()}
    >
      <Row {...rowProps}>
        {children}
        {value !== undefined && <Typography color="secondary">{value}</Typography>}
        <Icon icon={ChevronRight} size={20} color="tertiary" />
      </Row>
    </PressableSurface>
  );
}

interface ActionRowProps {
  title: string;
  icon?: LucideIcon;
  color?: ColorToken;
  onPress: () => void;
}

export function ActionRow({ title, icon, color, onPress }: ActionRowProps): ReactNode {
  return (
    <PressableSurface
      label={title}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3"
    >
      {icon && <Icon icon={icon} color={color} />}
      <Typography variant="heading" color={color}>
        {title}
      </Typography>
    </PressableSurface>
  );
}
