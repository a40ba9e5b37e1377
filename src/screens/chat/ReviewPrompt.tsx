import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import type { ListingCardProps } from '../../components/listing/types';
import { useListingReviews } from '../../components/reviews/useListingReviews';
import { Notice } from '../../components/ui/Notice';

/** Asks a buyer of a sold listing for a review, until they have written one. */
export function ReviewPrompt({
  listing,
}: ListingCardProps): ReactElement | null {
  const navigation = useNavigation();
  const { firstPage } = useListingReviews(listing.id);
  if (!firstPage || firstPage.ownReview) {
    return null;
  }
  return (
    <Notice
      icon={Star}
      iconColor="featured"
      message="Bought it? How did it go?"
      action={{
        label: 'Write Review',
        onPress: () => navigation.navigate('WriteReview', { listing }),
      }}
    />
  );
}
