import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useBottomInset } from '../../components/layout/useBottomInset';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { useShowToast } from '../../components/ui/Toast';
import { useItemSheet } from '../../components/ui/useItemSheet';
import { tw } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import {
  type SavedSearch,
  useListSavedSearchesQuery,
} from '../../services/api/savedSearchesApi';
import { SavedSearchCard } from './SavedSearchCard';
import { useSavedSearchActions } from './useSavedSearchActions';

function EmptySavedSearches(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Bookmark}
      title="No saved searches"
      message="Search for a part or a car, then tap Save search. We’ll tell you when someone posts a match."
    >
      <Button
        label="Start a search"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })
        }
      />
    </EmptyState>
  );
}

function ListSkeleton(): ReactElement {
  return (
    <Skeleton style={tw`gap-3 px-margin`}>
      <SkeletonBlock style={tw`h-21 rounded-card`} />
      <SkeletonBlock style={tw`h-21 rounded-card`} />
      <SkeletonBlock style={tw`h-21 rounded-card`} />
    </Skeleton>
  );
}

export type SavedSearchListProps = {
  /** The results of this search open as soon as it has loaded. */
  targetId: string | undefined;
};

export function SavedSearchList({
  targetId,
}: SavedSearchListProps): ReactElement {
  const navigation =
    useNavigation<RootScreenProps<'SavedSearches'>['navigation']>();
  const actions = useSavedSearchActions();
  const deletion = useItemSheet<SavedSearch>();
  const showToast = useShowToast();
  const bottomInset = useBottomInset();
  const query = useListSavedSearchesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const { data, isFetching, isSuccess } = query;

  const target = data?.items.find(({ id }) => id === targetId);
  const isTargetResolved = target !== undefined || (isSuccess && !isFetching);
  const openTarget = useEffectEvent(() => {
    navigation.setParams({ savedSearchId: undefined });
    if (target) {
      actions.openSearch(target);
    } else {
      showToast({ message: 'That saved search was deleted.', isError: true });
    }
  });
  useEffect(() => {
    if (targetId && isTargetResolved) {
      openTarget();
    }
  }, [targetId, isTargetResolved]);

  if (!data) {
    return (
      <QueryFallback
        query={query}
        errorTitle="Couldn’t load your saved searches"
      >
        <ListSkeleton />
      </QueryFallback>
    );
  }
  if (data.items.length === 0) {
    return <EmptySavedSearches />;
  }
  const { sheet, item: searchToDelete } = deletion;
  return (
    <>
      <FlashList
        data={data.items}
        renderItem={({ item }) => (
          <SavedSearchCard
            search={item}
            onOpen={() => actions.openSearch(item)}
            onToggleMuted={() => actions.toggleMuted(item)}
            onDelete={() => deletion.open(item)}
          />
        )}
        keyExtractor={search => search.id}
        // By default, a new search would arrive above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
      {searchToDelete && (
        <ConfirmSheet
          sheet={sheet}
          title="Delete this search?"
          message={`You’ll stop hearing about new matches for “${searchToDelete.name}”.`}
          confirmLabel="Delete search"
          onConfirm={() =>
            sheet.closeThen(() => actions.deleteSearch(searchToDelete))
          }
        />
      )}
    </>
  );
}
