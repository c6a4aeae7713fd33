import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { DURATIONS } from '../../../theme/tokens';

const IGNORES_TOUCHES: ViewStyle = { pointerEvents: 'none' };

interface NextButtonProps {
  variant?: 'primary' | 'inverse';
  onPress: () => void;
}

/** Appears where Submit or another Next was, so it ignores the second half of a double tap. */
export function NextButton({ variant, onPress }: NextButtonProps): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DURATIONS.doubleTap);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={isReady ? undefined : IGNORES_TOUCHES}>
      <Button title="Next" variant={variant} onPress={onPress} />
    </View>
  );
}
