import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DURATIONS } from '../theme/tokens';

interface LinearProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function LinearProgress({ label, fraction }: LinearProgressProps): ReactNode {
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: DURATIONS.transition }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-muted"
    >
      <Animated.View style={fillStyle}>
        <View className="h-2 rounded-full bg-progress" />
      </Animated.View>
    </View>
  );
}
