import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useFavoriteSynchronization } from '../components/favorite/useFavoriteSynchronization';
import { useSessionExpiryToast } from '../hooks/useSessionExpiryToast';
import { ChangeEmailScreen } from '../screens/accountSettings/ChangeEmailScreen';
import { ChangePasswordScreen } from '../screens/accountSettings/ChangePasswordScreen';
import { ChangePhoneScreen } from '../screens/accountSettings/ChangePhoneScreen';
import { DeleteAccountScreen } from '../screens/accountSettings/DeleteAccountScreen';
import { BlockedUsersScreen } from '../screens/blockedUsers/BlockedUsersScreen';
import { EditProfileScreen } from '../screens/editProfile/EditProfileScreen';
import { AuthScreen } from '../screens/auth/AuthScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { GarageScreen } from '../screens/garage/GarageScreen';
import { FavoritesScreen } from '../screens/favorites/FavoritesScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { EditListingScreen } from '../screens/editListing/EditListingScreen';
import { ListingDetailScreen } from '../screens/listingDetail/ListingDetailScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReviewsScreen } from '../screens/reviews/ReviewsScreen';
import { SavedSearchesScreen } from '../screens/savedSearches/SavedSearchesScreen';
import { SellerScreen } from '../screens/seller/SellerScreen';
import { WriteReviewScreen } from '../screens/writeReview/WriteReviewScreen';
import { usePushTaps } from './notificationTargets';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  useSessionExpiryToast();
  usePushTaps();
  useFavoriteSynchronization();
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="EditListing" component={EditListingScreen} />
      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="Seller" component={SellerScreen} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="SavedSearches" component={SavedSearchesScreen} />
      <Stack.Screen name="Auth" component={AuthScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Garage" component={GarageScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ChangePhone" component={ChangePhoneScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
