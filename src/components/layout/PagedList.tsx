import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ComponentType, type ReactElement, useRef } from 'react';
import { RefreshControl, View } from 'react-native';

import { colors, tw } from '../../constants/theme';
import { Notice } from '../ui/Notice';
import { QueryFallback } from '../ui/QueryFallback';
import { useBottomInset } from './useBottomInset';
import { type PagedQuery, usePages } from './usePages';

/** In list heights: the next page loads well before the user reaches it. */
const PREFETCH_DISTANCE = 1.5;

type StatusProps<Item = unknown> = {
  query: PagedQuery<Item>;
  /** The plural for error messages, such as "listings". */
  itemsName: string;
  SkeletonComponent: ComponentType<{ rowCount: number }>;
};

function FirstPageStatus({
  query,
  itemsName,
  SkeletonComponent,
}: StatusProps): ReactElement {
  return (
    <QueryFallback query={query} errorTitle={`Couldn’t load ${itemsName}`}>
      <SkeletonComponent rowCount={5} />
    </QueryFallback>
  );
}

function NextPageStatus({
  query,
  itemsName,
  SkeletonComponent,
}: StatusProps): ReactElement {
  if (!query.isError || query.isFetching) {
    return <SkeletonComponent rowCount={2} />;
  }
  return (
    <View style={tw`px-margin`}>
      <Notice
        icon={TriangleAlert}
        iconColor="danger"
        message={`Couldn’t load more ${itemsName}.`}
        action={{ label: 'Retry', onPress: query.fetchNextPage }}
      />
    </View>
  );
}

export type PagedListProps<Item> = StatusProps<Item> &
  Pick<
    FlashListProps<Item>,
    'renderItem' | 'getItemType' | 'ListHeaderComponent' | 'testID'
  > & {
    /** Shown when the query has answered with no items. */
    emptyState: ReactElement;
  };

/** A paged list with its loading and error states. Its tab's button scrolls it to the top. */
export function PagedList<Item extends { id: string }>({
  query,
  itemsName,
  SkeletonComponent,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { items, isRefreshing, refresh, handleEndReached } = usePages(query);
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const hasNextPage = items.length > 0 && query.hasNextPage;
  const statusProps = { query, itemsName, SkeletonComponent };

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      ListEmptyComponent={
        query.currentData ? emptyState : <FirstPageStatus {...statusProps} />
      }
      ListFooterComponent={
        hasNextPage ? <NextPageStatus {...statusProps} /> : null
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      // By default, an item that is new at the top would arrive above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      scrollEnabled={query.currentData !== undefined || query.isError}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`grow`, { paddingBottom: bottomInset }]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refresh()}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors['surface-elevated']}
        />
      }
      {...listProps}
    />
  );
}
