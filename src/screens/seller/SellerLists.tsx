import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ListingList } from '../../components/listing/ListingList';
import { ReviewList } from '../../components/reviews/ReviewList';
import { EmptyState } from '../../components/ui/EmptyState';
import { createOptions } from '../../components/ui/option';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { tw } from '../../constants/theme';
import { useSearchListingsInfiniteQuery } from '../../services/api/searchApi';
import { useListSellerReviewsInfiniteQuery } from '../../services/api/sellersApi';

const LIST_OPTIONS = createOptions({
  listings: 'Listings',
  reviews: 'Reviews',
});

export type SellerListsProps = { sellerId: string; summary: ReactElement };

/** Both lists load together with the summary, which scrolls with them. */
export function SellerLists({
  sellerId,
  summary,
}: SellerListsProps): ReactElement {
  const [listName, setListName] = useState<'listings' | 'reviews'>('listings');
  const listingsQuery = useSearchListingsInfiniteQuery({ sellerId });
  const reviewsQuery = useListSellerReviewsInfiniteQuery(sellerId);
  const header = (
    <View style={tw`gap-4 px-margin pb-3`}>
      {summary}
      <SegmentedControl
        label="Show"
        options={LIST_OPTIONS}
        value={listName}
        onChange={setListName}
      />
    </View>
  );

  if (listName === 'reviews') {
    return <ReviewList query={reviewsQuery} header={header} showsListings />;
  }
  return (
    <ListingList
      query={listingsQuery}
      header={header}
      emptyState={
        <EmptyState
          icon={Tag}
          title="Nothing for sale right now"
          message="New listings from this seller appear here."
        />
      }
    />
  );
}
