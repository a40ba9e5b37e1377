import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { PagedList } from '../layout/PagedList';
import type { PagedQuery } from '../layout/usePages';
import { Text } from '../ui/Text';
import { FeaturedListingCard } from './FeaturedListingCard';
import { ListingRow } from './ListingRow';
import { ListingSkeleton } from './ListingSkeleton';

type Listing = Schemas['ListingCard'];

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

export type ListingListProps<Item extends Listing> = {
  query: PagedQuery<Item>;
  /** By default, a large card for a featured listing and a row for any other. */
  Card?: ComponentType<{ listing: Item }>;
  /** Scrolls with the cards, and stays in every state. */
  header?: ReactElement;
  section?: ListingSection;
  renderAfterCard?: (cardIndex: number) => ReactElement;
  /** Shown when the query has answered with no listings. */
  emptyState: ReactElement;
};

/** Paged listing cards with their loading and error states. */
export function ListingList<Item extends Listing>({
  query,
  Card = DefaultCard,
  header,
  section,
  renderAfterCard,
  emptyState,
}: ListingListProps<Item>): ReactElement {
  return (
    <PagedList
      testID="listing-list"
      query={query}
      itemsName="listings"
      renderItem={info => renderListing(info, Card, section, renderAfterCard)}
      getItemType={listing => (listing.isFeatured ? 'featured' : 'row')}
      ListHeaderComponent={header}
      SkeletonComponent={ListingSkeleton}
      emptyState={emptyState}
    />
  );
}
