import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS } from '../theme/tokens';

interface FadeInProps extends PropsWithChildren {
  /** How far below its final position the content starts, in points. */
  offsetY?: number;
  style?: ViewStyle;
}

/** Reanimated skips the transition when the system asks for reduced motion. */
export function FadeIn({ children, offsetY = 0, style }: FadeInProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATIONS.transition }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
