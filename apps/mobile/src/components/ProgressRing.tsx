import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';
import { usePalette } from '../theme/ThemeProvider';
import { DURATIONS, type ColorToken } from '../theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ArcProps extends CircleProps {
  strokeDasharray: [number, number];
  strokeDashoffset: number;
}

function AnimatedArc({ strokeDashoffset, ...circleProps }: ArcProps): ReactNode {
  const [circumference] = circleProps.strokeDasharray;
  const offset = useSharedValue(circumference);
  useEffect(() => {
    offset.set(withTiming(strokeDashoffset, { duration: DURATIONS.progress }));
  }, [offset, strokeDashoffset]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return <AnimatedCircle {...circleProps} animatedProps={animatedProps} />;
}

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  thickness: number;
  arcColor?: ColorToken;
  fillColor?: ColorToken;
  /** Fills from empty on mount. Off by default, since a grid mounts 90 rings. */
  isAnimated?: boolean;
}

export function ProgressRing({
  fraction,
  size,
  thickness,
  arcColor = 'progress',
  fillColor = 'background',
  isAnimated = false,
  children,
}: ProgressRingProps): ReactNode {
  const palette = usePalette();
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  const geometry = { cx: center, cy: center, r: radius, strokeWidth: thickness };
  const Arc = isAnimated ? AnimatedArc : Circle;
  return (
    <View>
      <Svg width={size} height={size} aria-hidden>
        <Circle {...geometry} stroke={palette.muted} fill={palette[fillColor]} />
        {fraction > 0 && (
          <Arc
            {...geometry}
            fill="none"
            stroke={palette[arcColor]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - fraction)}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
