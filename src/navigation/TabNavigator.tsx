import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useAnnouncement } from '../components/ui/useAnnouncement';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useVerifiedAction } from '../hooks/useVerifiedAction';
import { BrowseScreen } from '../screens/browse/BrowseScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SellScreen } from '../screens/sell/SellScreen';
import { selectIsOffline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';
import { MyListingsScreen } from '../screens/myListings/MyListingsScreen';
import { useInboxBadge } from './useInboxBadge';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { isVerified } = useCurrentUser();
  const inboxBadge = useInboxBadge();
  // Announced here once, since every mounted screen has its own Offline banner.
  useAnnouncement(useAppSelector(selectIsOffline) ? 'Offline' : undefined);
  const runVerified = useVerifiedAction(
    'Sell parts and cars for free. Signing up takes about a minute.',
  );

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Browse" component={BrowseScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen
        name="Sell"
        component={SellScreen}
        listeners={({ navigation }) => ({
          tabPress: event => {
            if (!isVerified) {
              event.preventDefault();
              runVerified(() => navigation.navigate('Sell'));
            }
          },
        })}
      />
      <Tab.Screen name="MyListings" component={MyListingsScreen} />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ tabBarBadge: inboxBadge }}
      />
    </Tab.Navigator>
  );
}
