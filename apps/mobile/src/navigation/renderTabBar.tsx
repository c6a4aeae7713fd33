import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { PressableSurface } from '../components/PressableSurface';
import { Typography } from '../components/Typography';

const ICONS: Record<string, LucideIcon> = {
  Alphabet: LayoutGrid,
  Words: BookOpen,
  Collections: Layers,
  Progress: ChartNoAxesColumn,
};

export function renderTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      className="items-center border-t border-line bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-content flex-row">
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'tertiary';
          return (
            <PressableSurface
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-1 pb-1.5 pt-2.5"
            >
              <Icon icon={ICONS[name]} size={24} color={color} />
              <Typography variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {name}
              </Typography>
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}
