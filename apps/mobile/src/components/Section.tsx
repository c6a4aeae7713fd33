import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-2">
      <Typography variant="label" color="tertiary" role="heading">
        {title}
      </Typography>
      <View>{children}</View>
    </View>
  );
}
