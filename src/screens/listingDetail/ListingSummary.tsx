import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FeaturedBadge } from '../../components/listing/FeaturedBadge';
import { ListingPrice } from '../../components/listing/ListingPrice';
import type { ListingCardProps } from '../../components/listing/types';
import { usePlaceLabel } from '../../components/listing/usePlaceLabel';
import { RatingLabel } from '../../components/reviews/RatingLabel';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { PRICE_TYPE_LABELS } from '../../constants/listingLabels';
import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { formatAge } from '../../utils/dates';
import { joinParts } from '../../utils/text';

function PriceBadge({ listing }: ListingCardProps): ReactElement | null {
  if (listing.status === 'sold') {
    return <Badge label="Sold" tone="danger" />;
  }
  if (listing.isReserved) {
    return <Badge label="Reserved" tone="success" />;
  }
  if (listing.priceType === 'free') {
    return null;
  }
  return (
    <Badge
      label={PRICE_TYPE_LABELS[listing.priceType]}
      tone={listing.priceType === 'negotiable' ? 'accent' : 'neutral'}
    />
  );
}

export type ListingSummaryProps = {
  listing: Schemas['ListingCard'] | Schemas['ListingDetail'];
};

export function ListingSummary({ listing }: ListingSummaryProps): ReactElement {
  const { name, distance } = usePlaceLabel(listing);
  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
        <ListingPrice listing={listing} variant="priceLarge" />
        <PriceBadge listing={listing} />
        {listing.isFeatured && <FeaturedBadge />}
      </View>
      <Text selectable role="heading" variant="section">
        {listing.title}
      </Text>
      <View style={tw`flex-row items-center gap-1`}>
        <Icon glyph={MapPin} size={14} color="secondary" />
        <Text variant="secondary" color="secondary" style={tw`flex-1`}>
          {joinParts(name, distance, formatAge(listing.createdAt))}
        </Text>
        {'ratingCount' in listing && <RatingLabel rating={listing} />}
      </View>
    </View>
  );
}
