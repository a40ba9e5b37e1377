import type { ReactElement } from 'react';

import { Text, type TextVariant } from '../ui/Text';
import { formatPrice, type ListingPriceFields } from './listingText';

export type ListingPriceProps = {
  listing: ListingPriceFields;
  variant?: TextVariant;
};

export function ListingPrice({
  listing,
  variant = 'price',
}: ListingPriceProps): ReactElement {
  return (
    <Text
      variant={variant}
      color={listing.priceType === 'free' ? 'success' : 'primary'}
    >
      {formatPrice(listing)}
    </Text>
  );
}
