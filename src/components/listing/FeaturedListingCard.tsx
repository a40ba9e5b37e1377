import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { FavoriteButton } from '../favorite/FavoriteButton';
import { Gradient, type GradientStop } from '../ui/Gradient';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { FeaturedBadge } from './FeaturedBadge';
import { ListingBadge } from './ListingBadge';
import { ListingLink } from './ListingLink';
import { ListingPrice } from './ListingPrice';
import { formatSpecificationLine } from './listingText';
import { PlaceLine } from './PlaceLine';
import type { ListingCardProps } from './types';

/** Dark enough for the title to be legible over a white photo. */
const TEXT_SCRIM: GradientStop = { color: 'background', opacity: 0.55 };

export const FeaturedListingCard = memo(function FeaturedListingCard({
  listing,
}: ListingCardProps): ReactElement {
  return (
    <View>
      <ListingLink
        listing={listing}
        style={tw`aspect-16/11 w-full overflow-hidden rounded-card-large border border-featured/60 bg-surface`}
      >
        {/* Raised, so that a centred subject clears the text. */}
        <Photo
          uri={listing.coverUrl}
          style={tw`absolute inset-x-0 -top-12 bottom-0`}
        />
        <View style={tw`flex-row p-3.5`}>
          <FeaturedBadge />
        </View>
        <Gradient
          style={tw`mt-auto h-10`}
          from={{ color: 'background', opacity: 0 }}
          to={TEXT_SCRIM}
        />
        <View style={tw`gap-0.5 px-4 pb-3`}>
          <Gradient
            from={TEXT_SCRIM}
            to={{ color: 'background', opacity: 0.92 }}
          />
          <Text
            variant="heading"
            numberOfLines={1}
            style={tw`text-[18px] leading-[24px] tracking-[-0.5px]`}
          >
            {listing.title}
          </Text>
          <Text variant="specification" numberOfLines={1}>
            {formatSpecificationLine(listing)}
          </Text>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <ListingPrice listing={listing} variant="priceMedium" />
            <ListingBadge listing={listing} />
            <PlaceLine
              listing={listing}
              style={tw`min-w-22 flex-1 justify-end`}
            />
          </View>
        </View>
      </ListingLink>
      <FavoriteButton
        listingId={listing.id}
        variant="overlay"
        size={38}
        style={tw`absolute right-2.5 top-2.5`}
      />
    </View>
  );
});
