import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { formatAge } from '../../utils/dates';
import { FavoriteButton } from '../favorite/FavoriteButton';
import { CARD_STYLE } from '../ui/Card';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { ListingBadge } from './ListingBadge';
import { ListingLink } from './ListingLink';
import { ListingPrice } from './ListingPrice';
import { formatSpecificationLine } from './listingText';
import { PlaceLine } from './PlaceLine';
import type { ListingCardProps } from './types';

/** Shared with the skeleton, so that nothing shifts when the rows arrive. */
export const ROW_STYLES = {
  card: [CARD_STYLE, tw`min-h-31.5 flex-row`],
  photo: tw`w-31 max-w-[36%]`,
  body: tw`flex-1 justify-between px-3 py-2.5`,
};

export const ListingRow = memo(function ListingRow({
  listing,
}: ListingCardProps): ReactElement {
  return (
    <View>
      <ListingLink listing={listing} style={ROW_STYLES.card}>
        <Photo uri={listing.thumbnailUrl} style={ROW_STYLES.photo} />
        <View style={ROW_STYLES.body}>
          <View style={tw`gap-0.5`}>
            <Text variant="cardTitle" numberOfLines={2} style={tw`pr-7`}>
              {listing.title}
            </Text>
            <Text variant="specification" color="secondary" numberOfLines={1}>
              {formatSpecificationLine(listing)}
            </Text>
          </View>
          <View style={tw`gap-0.5`}>
            <View
              style={tw`flex-row flex-wrap items-center justify-between gap-x-1`}
            >
              <ListingPrice listing={listing} />
              <ListingBadge listing={listing} />
            </View>
            <PlaceLine
              listing={listing}
              suffix={formatAge(listing.createdAt)}
              color="tertiary"
            />
          </View>
        </View>
      </ListingLink>
      <FavoriteButton
        listingId={listing.id}
        variant="plain"
        style={tw`absolute right-0 top-0`}
      />
    </View>
  );
});
