import {
  type Review,
  useListListingReviewsInfiniteQuery,
} from '../../services/api/reviewsApi';
import type { Schemas } from '../../services/api/types';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import type { PagedQuery } from '../layout/usePages';

export type ListingReviews = {
  query: PagedQuery<Review>;
  firstPage: Schemas['ListingReviewPage'] | undefined;
};

export function useListingReviews(listingId: string): ListingReviews {
  const viewerId = useAppSelector(selectUserId);
  const query = useListListingReviewsInfiniteQuery({ listingId, viewerId });
  return { query, firstPage: query.currentData?.pages[0] };
}
