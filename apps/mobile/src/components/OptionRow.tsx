import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Row, type RowProps } from './Row';

interface SelectionMarkProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectionMark({ role, isSelected }: SelectionMarkProps): ReactNode {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center border-2',
        role === 'radio' ? 'rounded-full' : 'rounded-tag',
        isSelected ? 'border-brand bg-brand' : 'border-guide',
      )}
    >
      {isSelected && <Icon icon={Check} size={16} color="on-brand" />}
    </View>
  );
}

interface OptionRowProps extends RowProps, SelectionMarkProps {
  onPress: () => void;
}

export function OptionRow({ role, isSelected, onPress, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <PressableSurface
      role={role}
      label={rowProps.title}
      accessibilityHint={rowProps.caption}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Row {...rowProps}>
        <SelectionMark role={role} isSelected={isSelected} />
      </Row>
    </PressableSurface>
  );
}
