import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RatingLabel } from '../../components/reviews/RatingLabel';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import {
  ReviewSheets,
  useReviewActions,
} from '../../components/reviews/ReviewSheets';
import { useListingReviews } from '../../components/reviews/useListingReviews';
import { Button } from '../../components/ui/Button';
import { CardSkeleton } from '../../components/ui/CardSkeleton';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useShowToast } from '../../components/ui/Toast';
import { tw } from '../../constants/theme';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { getErrorMessage } from '../../services/api/errors';
import { ALREADY_REVIEWED_MESSAGE } from '../../services/api/errorMessages';
import type { Review } from '../../services/api/reviewsApi';
import type { Schemas } from '../../services/api/types';
import { formatCount } from '../../utils/text';
import type { ListingDetailProps } from './types';

const PREVIEW_COUNT = 3;

/** The viewer's own review comes first. */
function listPreviewReviews({
  items,
  ownReview,
}: Schemas['ListingReviewPage']): Review[] {
  const others = items.filter(review => review.id !== ownReview?.id);
  return (ownReview ? [ownReview, ...others] : others).slice(0, PREVIEW_COUNT);
}

type WriteReviewButtonProps = ListingDetailProps & { hasReviewed: boolean };

function WriteReviewButton({
  listing,
  hasReviewed,
}: WriteReviewButtonProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const runVerified = useVerifiedAction(
    'Reviews come from verified members, so that buyers can trust them.',
  );
  const openForm = (): void => {
    if (hasReviewed) {
      showToast({ message: ALREADY_REVIEWED_MESSAGE, isError: true });
    } else {
      runVerified(() => navigation.navigate('WriteReview', { listing }));
    }
  };
  return <TextButton label="Write Review" onPress={openForm} />;
}

export function ReviewsSection({ listing }: ListingDetailProps): ReactElement {
  const navigation = useNavigation();
  const actions = useReviewActions();
  const { query, firstPage } = useListingReviews(listing.id);
  const rating = firstPage ?? listing;
  const reviews = firstPage ? listPreviewReviews(firstPage) : [];
  const visibleCount = reviews.filter(
    review => review.status === 'visible',
  ).length;
  const isAwaitingReviews = !firstPage && listing.ratingCount > 0;
  const hasFailed = query.isError && !query.isFetching;
  const canReview =
    listing.sellerId !== actions.viewerId && listing.status !== 'hidden';

  return (
    <View style={tw`gap-3 pt-1`}>
      <View style={tw`flex-row flex-wrap items-center gap-2.5`}>
        <Text role="heading" variant="heading">
          Reviews
        </Text>
        <View style={tw`grow flex-row`}>
          <RatingLabel rating={rating} />
        </View>
        {canReview && (
          <WriteReviewButton
            listing={listing}
            hasReviewed={Boolean(firstPage?.ownReview)}
          />
        )}
      </View>
      {reviews.map(review => (
        <ReviewCard key={review.id} review={review} actions={actions} />
      ))}
      {reviews.length === 0 && !isAwaitingReviews && (
        <Notice
          icon={MessageSquare}
          message={
            canReview
              ? 'No reviews yet. Seen it or bought it? Tell other buyers.'
              : 'No reviews yet.'
          }
        />
      )}
      {isAwaitingReviews && !hasFailed && (
        <View style={tw`-mx-margin`}>
          <CardSkeleton
            rowCount={Math.min(listing.ratingCount, PREVIEW_COUNT)}
          />
        </View>
      )}
      {isAwaitingReviews && hasFailed && (
        <Notice
          icon={TriangleAlert}
          iconColor="danger"
          message={`Couldn’t load the reviews. ${getErrorMessage(query.error)}`}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      {firstPage && firstPage.ratingCount > visibleCount && (
        <Button
          label={`See all ${formatCount(firstPage.ratingCount, 'review')}`}
          variant="secondary"
          size="small"
          onPress={() =>
            navigation.navigate('Reviews', { listingId: listing.id })
          }
        />
      )}
      <ReviewSheets actions={actions} />
    </View>
  );
}
