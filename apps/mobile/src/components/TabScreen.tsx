import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../hooks/useIsOffline';
import { useStackNavigation } from '../navigation/routes';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { StreakBadge } from './StreakBadge';
import { Typography } from './Typography';

/** A screen of the tab bar, with the header that all four share. */
export function TabScreen({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  return (
    <Screen hasBottomInset={false}>
      <View className="min-h-14 flex-row items-center gap-2 pl-gutter pr-2">
        <Typography variant="title" role="heading" numberOfLines={1} className="flex-1">
          {title}
        </Typography>
        {isOffline && (
          <Badge title="Offline" leading={<Icon icon={WifiOff} size={14} color="secondary" />} />
        )}
        <StreakBadge />
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {children}
    </Screen>
  );
}
