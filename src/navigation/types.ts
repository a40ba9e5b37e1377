import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Schemas } from '../services/api/types';

export type SearchControlName = 'keyword' | 'filters';

export type TabParamList = {
  Browse: undefined;
  Search: { initialControl?: SearchControlName } | undefined;
  Sell: undefined;
  MyListings: undefined;
  Inbox: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Auth: { reason?: string; initialForm?: 'signUp' | 'signIn' } | undefined;
  Profile: undefined;
  Garage: { closesAfterAdding?: boolean } | undefined;
  EditProfile: undefined;
  ChangeEmail: undefined;
  ChangePhone: undefined;
  ChangePassword: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Legal: {
    documentName: Exclude<keyof Schemas['LegalDocuments'], 'contactEmail'>;
  };
  /** By `listingId`, it opens the user's conversation as that listing's buyer, which may be new. */
  Chat: ({ conversationId: string } | { listingId: string }) & {
    startsWithOffer?: boolean;
  };
  Notifications: undefined;
  Favorites: undefined;
  /** With `savedSearchId`, it goes on to that search's results. */
  SavedSearches: { savedSearchId?: string } | undefined;
  Seller: { sellerId: string };
  Reviews: { listingId: string };
  WriteReview: { listing: Schemas['ListingCard'] };
  Moderation: undefined;
  EditListing: { listingId: string };
  ListingDetail: { listingId: string; card?: Schemas['ListingCard'] };
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
