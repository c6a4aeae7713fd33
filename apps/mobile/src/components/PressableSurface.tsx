import { useState, type ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const PRESSED_OPACITY: ViewStyle = { opacity: 0.7 };
const PRESSED_SCALE: ViewStyle = { transform: [{ scale: 0.98 }] };

interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  /** What a screen reader says. */
  label: string;
  style?: ViewStyle;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function PressableSurface({
  label,
  role = 'button',
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      // VoiceOver has no trait for a tab, and would not announce it as a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={{
        ...style,
        ...(isPressed && PRESSED_OPACITY),
        ...(isPressed && !isMotionReduced && PRESSED_SCALE),
      }}
      {...pressableProps}
    />
  );
}
