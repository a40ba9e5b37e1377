import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { FAVORITES_BENEFIT } from '../../components/favorite/FavoriteButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListingList } from '../../components/listing/ListingList';
import { ListingRow } from '../../components/listing/ListingRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useListFavoritesInfiniteQuery } from '../../services/api/favoritesApi';

function EmptyFavorites(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Heart}
      title="No favorites yet"
      message="Tap the heart on a listing to keep it here. We’ll tell you if its price drops."
    >
      <Button
        label="Browse listings"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true })
        }
      />
    </EmptyState>
  );
}

function FavoriteList(): ReactElement {
  // A price may have dropped since the last visit.
  const query = useListFavoritesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <ListingList
      query={query}
      Card={ListingRow}
      emptyState={<EmptyFavorites />}
    />
  );
}

export function FavoritesScreen(): ReactElement {
  const { isVerified } = useCurrentUser();
  return (
    <Screen offlineDetail="Connect to make changes">
      <StackHeader title="Favorites" />
      {isVerified ? (
        <FavoriteList />
      ) : (
        <SignUpPrompt
          icon={Heart}
          title="Keep your favorites"
          message={FAVORITES_BENEFIT}
        />
      )}
    </Screen>
  );
}
