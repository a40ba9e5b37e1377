import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { RatingLabel } from '../../components/reviews/RatingLabel';
import { ReviewList } from '../../components/reviews/ReviewList';
import { useListingReviews } from '../../components/reviews/useListingReviews';
import type { RootScreenProps } from '../../navigation/types';

export function ReviewsScreen({
  route,
}: RootScreenProps<'Reviews'>): ReactElement {
  const { query, firstPage } = useListingReviews(route.params.listingId);
  return (
    <Screen>
      <StackHeader title="Reviews">
        {firstPage && <RatingLabel rating={firstPage} />}
      </StackHeader>
      <ReviewList query={query} />
    </Screen>
  );
}
