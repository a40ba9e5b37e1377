import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BrowseScreen } from '../screens/browse/BrowseScreen';
import { SellScreen } from '../screens/sell/SellScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Browse" component={BrowseScreen} />
      <Tab.Screen name="Sell" component={SellScreen} />
    </Tab.Navigator>
  );
}
