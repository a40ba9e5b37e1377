import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import { PRICE_TYPE_LABELS } from '../../constants/listingLabels';
import { Badge } from '../ui/Badge';
import type { ListingCardProps } from './types';

/** A card has room for one badge beside its price: the first that applies. */
export function ListingBadge({
  listing,
}: ListingCardProps): ReactElement | null {
  if (listing.isReserved) {
    return <Badge label="Reserved" tone="success" />;
  }
  if (listing.isBusinessSeller) {
    return <Badge label="Business" tone="accent" icon={Store} />;
  }
  if (listing.priceType === 'negotiable') {
    return <Badge label={PRICE_TYPE_LABELS.negotiable} />;
  }
  return null;
}
