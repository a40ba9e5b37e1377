import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import type { Review } from '../../services/api/reviewsApi';
import { PagedList } from '../layout/PagedList';
import type { PagedQuery } from '../layout/usePages';
import { CardSkeleton } from '../ui/CardSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { ReviewCard } from './ReviewCard';
import { ReviewSheets, useReviewActions } from './ReviewSheets';

export type ReviewListProps = {
  query: PagedQuery<Review>;
  header?: ReactElement;
  showsListings?: boolean;
};

export function ReviewList({
  query,
  header,
  showsListings,
}: ReviewListProps): ReactElement {
  const actions = useReviewActions();
  return (
    <>
      <PagedList
        query={query}
        itemsName="reviews"
        ListHeaderComponent={header}
        SkeletonComponent={CardSkeleton}
        renderItem={({ item }) => (
          <View style={tw`px-margin pb-3`}>
            <ReviewCard
              review={item}
              actions={actions}
              showsListing={showsListings}
            />
          </View>
        )}
        emptyState={
          <EmptyState
            icon={MessageSquare}
            title="No reviews yet"
            message="Reviews from buyers appear here."
          />
        }
      />
      <ReviewSheets actions={actions} />
    </>
  );
}
