import Check from 'lucide-react-native/icons/check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PRICE_TYPE_LABELS } from '../../constants/listingLabels';
import { tw } from '../../constants/theme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import type { ListingCardProps } from './types';

/** A card has room for one badge beside its price: the first that applies. */
export function ListingBadge({
  listing,
}: ListingCardProps): ReactElement | null {
  if (listing.status === 'sold') {
    return <Badge label="Sold" tone="danger" />;
  }
  if (listing.isReserved) {
    return <Badge label="Reserved" tone="success" />;
  }
  if (listing.fitsVehicle) {
    return (
      <View style={tw`shrink flex-row items-center gap-1.5`}>
        {listing.isBusinessSeller && (
          <View role="img" aria-label="Business">
            <Icon glyph={Store} size={14} color="accent" />
          </View>
        )}
        <Badge label="Fits your car" tone="success" icon={Check} />
      </View>
    );
  }
  if (listing.isBusinessSeller) {
    return <Badge label="Business" tone="accent" icon={Store} />;
  }
  if (listing.priceType === 'negotiable') {
    return <Badge label={PRICE_TYPE_LABELS.negotiable} />;
  }
  return null;
}
