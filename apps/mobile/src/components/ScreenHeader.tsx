import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** The top bar of a stacked screen. `children` go at its right end. */
export function ScreenHeader({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-2 pr-gutter">
      <IconButton icon={ArrowLeft} label="Back" onPress={navigation.goBack} />
      <View className="flex-1">
        {title !== undefined && (
          <Typography variant="title" role="heading" numberOfLines={1}>
            {title}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}
