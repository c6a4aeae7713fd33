import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { DURATIONS } from '../theme/tokens';
import { PressableSurface } from './PressableSurface';
import { Row } from './Row';

const THUMB_OFFSET = 20;

interface SwitchRowProps {
  title: string;
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ title, caption, isOn, onChange }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: DURATIONS.transition }) },
    ],
  }));
  return (
    <PressableSurface
      role="switch"
      label={title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row title={title} caption={caption}>
        <View
          className={clsx(
            'w-[52px] items-start rounded-full p-0.5',
            isOn ? 'bg-brand' : 'bg-guide',
          )}
        >
          <Animated.View style={thumbStyle}>
            <View className="h-7 w-7 rounded-full bg-thumb" />
          </Animated.View>
        </View>
      </Row>
    </PressableSurface>
  );
}
