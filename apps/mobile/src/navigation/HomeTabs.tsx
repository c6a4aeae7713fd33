import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AlphabetScreen } from '../screens/alphabet/AlphabetScreen';
import { CollectionsScreen } from '../screens/collections/CollectionsScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { WordsScreen } from '../screens/words/WordsScreen';
import { renderTabBar } from './renderTabBar';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function HomeTabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Alphabet" component={AlphabetScreen} />
      <Tab.Screen name="Words" component={WordsScreen} />
      <Tab.Screen name="Collections" component={CollectionsScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}
