import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { useListFavoriteIdsQuery } from '../../services/api/favoritesApi';
import { useListSavedSearchesQuery } from '../../services/api/savedSearchesApi';

function formatItemCount(items: unknown[] | undefined): string | undefined {
  return items?.length ? String(items.length) : undefined;
}

export function FavoritesRow(): ReactElement {
  const navigation = useNavigation();
  const { data } = useListFavoriteIdsQuery();
  return (
    <ListRow
      label="Favorites"
      icon={Heart}
      value={formatItemCount(data?.listingIds)}
      onPress={() => navigation.navigate('Favorites')}
    />
  );
}

export function SavedSearchesRow(): ReactElement {
  const navigation = useNavigation();
  const { data } = useListSavedSearchesQuery();
  return (
    <ListRow
      label="Saved searches"
      icon={Bookmark}
      value={formatItemCount(data?.items)}
      onPress={() => navigation.navigate('SavedSearches')}
    />
  );
}
