import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody, ScreenFooter } from '../../../components/Screen';
import { Typography } from '../../../components/Typography';
import { NextButton } from './NextButton';

interface CardLayoutProps extends PropsWithChildren {
  label: string;
  onNext: () => void;
}

/** The layout of a step that teaches and asks nothing. */
export function CardLayout({ label, onNext, children }: CardLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <ScreenBody className="gap-3 pt-2">
        <Typography variant="label" color="tertiary" role="heading">
          {label}
        </Typography>
        {children}
      </ScreenBody>
      <ScreenFooter>
        <NextButton onPress={onNext} />
      </ScreenFooter>
    </View>
  );
}
