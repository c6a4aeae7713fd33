import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Typography } from './Typography';

interface TextLinkProps {
  title: string;
  label?: string;
  /** True if the link opens a screen or a sheet. */
  hasChevron?: boolean;
  onPress: () => void;
}

/** A minor action, without a button's background. */
export function TextLink({
  title,
  label = title,
  hasChevron = false,
  onPress,
}: TextLinkProps): ReactNode {
  return (
    <PressableSurface
      label={label}
      onPress={() => onPress()}
      className="min-h-target min-w-target flex-row items-center justify-center"
    >
      <Typography variant="label" color="secondary">
        {title}
      </Typography>
      {hasChevron && <Icon icon={ChevronRight} size={16} color="secondary" />}
    </PressableSurface>
  );
}
