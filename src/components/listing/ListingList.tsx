import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ComponentType, type ReactElement, useRef } from 'react';
import { RefreshControl, View } from 'react-native';

import { colors, tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { useBottomInset } from '../layout/useBottomInset';
import { ErrorState } from '../ui/ErrorState';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { FeaturedListingCard } from './FeaturedListingCard';
import { ListingRow } from './ListingRow';
import { ListingSkeleton } from './ListingSkeleton';
import { type ListingQuery, useListingPages } from './useListingPages';

type Listing = Schemas['ListingCard'];

/** In list heights: the next page loads well before the user reaches it. */
const PREFETCH_DISTANCE = 1.5;

/** A heading above the listing at `startIndex`. */
type ListingSection = { title: string; startIndex: number | undefined };

function DefaultCard({ listing }: { listing: Listing }): ReactElement {
  const Card = listing.isFeatured ? FeaturedListingCard : ListingRow;
  return <Card listing={listing} />;
}

function renderListing<Item>(
  { item, index }: ListRenderItemInfo<Item>,
  Card: ComponentType<{ listing: Item }>,
  section: ListingSection | undefined,
  renderAfterCard: ListingListProps<Listing>['renderAfterCard'],
): ReactElement {
  return (
    <View style={tw`px-margin pb-3`}>
      {index === section?.startIndex && (
        <Text
          role="heading"
          variant="label"
          color="tertiary"
          style={tw`pb-3 pt-2`}
        >
          {section.title}
        </Text>
      )}
      <Card listing={item} />
      {renderAfterCard?.(index)}
    </View>
  );
}

type QueryProps = { query: ListingQuery };

function FirstPageStatus({ query }: QueryProps): ReactElement {
  if (!query.isError || query.isFetching) {
    return <ListingSkeleton rowCount={5} />;
  }
  return (
    <ErrorState
      title="Couldn’t load listings"
      error={query.error}
      onRetry={() => void query.refetch()}
    />
  );
}

function NextPageStatus({ query }: QueryProps): ReactElement {
  if (!query.isError || query.isFetching) {
    return <ListingSkeleton rowCount={2} />;
  }
  return (
    <View style={tw`px-margin`}>
      <Notice
        icon={TriangleAlert}
        iconColor="danger"
        message="Couldn’t load more listings."
        action={{ label: 'Retry', onPress: query.fetchNextPage }}
      />
    </View>
  );
}

export type ListingListProps<Item extends Listing> = {
  query: ListingQuery<Item>;
  /** By default, a large card for a featured listing and a row for any other. */
  Card?: ComponentType<{ listing: Item }>;
  /** Scrolls with the cards, and stays in every state. */
  header?: ReactElement;
  section?: ListingSection;
  renderAfterCard?: (cardIndex: number) => ReactElement;
  /** Shown when the query has answered with no listings. */
  emptyState: ReactElement;
};

/** Paged listing cards with their loading and error states. Its tab's button scrolls it to the top. */
export function ListingList<Item extends Listing>({
  query,
  Card = DefaultCard,
  header,
  section,
  renderAfterCard,
  emptyState,
}: ListingListProps<Item>): ReactElement {
  const { listings, isRefreshing, refresh, handleEndReached } =
    useListingPages(query);
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const hasNextPage = listings.length > 0 && query.hasNextPage;

  return (
    <FlashList
      ref={listRef}
      testID="listing-list"
      data={listings}
      renderItem={info => renderListing(info, Card, section, renderAfterCard)}
      keyExtractor={listing => listing.id}
      getItemType={listing => (listing.isFeatured ? 'featured' : 'row')}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.currentData ? emptyState : <FirstPageStatus query={query} />
      }
      ListFooterComponent={
        hasNextPage ? <NextPageStatus query={query} /> : null
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      // By default, a listing that is new at the top would arrive above the viewport.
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
    />
  );
}
