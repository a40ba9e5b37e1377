import {
  CATEGORY_LABELS,
  PRICE_TYPE_LABELS,
  WHEEL_PIECES_LABELS,
} from '../../constants/listingLabels';
import type { Schemas } from '../../services/api/types';
import { formatMoney } from '../../utils/money';
import { formatNumber, joinParts } from '../../utils/text';

type Listing = Schemas['ListingCard'];

export type ListingPriceFields = Pick<
  Listing,
  'priceType' | 'priceCents' | 'currency'
>;

export function formatPrice(listing: ListingPriceFields): string {
  return listing.priceType === 'free'
    ? PRICE_TYPE_LABELS.free
    : formatMoney(listing.priceCents, listing.currency);
}

export function formatMileage(listing: Listing): string | null {
  const { vehicleMileage, mileageUnit } = listing;
  return vehicleMileage == null
    ? null
    : `${formatNumber(vehicleMileage)} ${mileageUnit}`;
}

/** "1997 · 142,000 mi", "Wheels · 3-piece", or the category. */
export function formatSpecificationLine(listing: Listing): string {
  if (listing.category === 'vehicles') {
    return joinParts(
      listing.vehicleYear?.toString(),
      formatMileage(listing) ?? listing.vehicleMake,
    );
  }
  return joinParts(
    CATEGORY_LABELS[listing.category],
    listing.wheelPieces && WHEEL_PIECES_LABELS[listing.wheelPieces],
  );
}
