import type { ReactElement } from 'react';

import { AreaCard } from '../../components/map/AreaCard';
import { Text } from '../../components/ui/Text';
import { ReportListingButton } from './ReportListingButton';
import { ReviewsSection } from './ReviewsSection';
import { DonorCard } from './DonorCard';
import { FitmentList } from './FitmentList';
import { NextPartButton } from './NextPartButton';
import { PartOutSection } from './PartOutSection';
import { SellerCard } from './SellerCard';
import { TagList } from './TagList';
import type { ListingDetailProps } from './types';
import { VideoCard } from './VideoCard';

/** The sections that need more than the card's data, in their order on the screen. */
export function DetailSections({ listing }: ListingDetailProps): ReactElement {
  return (
    <>
      {listing.isPartOut && <PartOutSection listing={listing} />}
      <NextPartButton listing={listing} />
      {listing.description !== '' && (
        <Text selectable>{listing.description}</Text>
      )}
      <FitmentList listing={listing} />
      {listing.publicDonor && <DonorCard listing={listing.publicDonor} />}
      {listing.tags.length > 0 && <TagList tags={listing.tags} />}
      {listing.youtubeVideoId && <VideoCard videoId={listing.youtubeVideoId} />}
      <AreaCard place={listing} />
      <SellerCard seller={listing.seller} />
      <ReviewsSection listing={listing} />
      <ReportListingButton listing={listing} />
    </>
  );
}
