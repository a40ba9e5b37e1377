import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  PRICE_TYPE_LABELS,
  TRANSMISSION_LABELS,
  WHEEL_PIECES_LABELS,
} from '../../constants/listingLabels';
import type { Schemas } from '../../services/api/types';
import { formatMoney } from '../../utils/money';
import { formatNumber, joinParts } from '../../utils/text';
import {
  formatBoltPattern,
  formatOffset,
  formatWheelSize,
} from '../../utils/wheels';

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

export function formatBoltPatterns({
  boltPatterns,
}: Listing): string | undefined {
  return boltPatterns?.map(formatBoltPattern).join(' / ');
}

function formatVehicleLine(listing: Listing): string {
  const { vehicleYear, vehicleMake, transmission, isPartOut } = listing;
  return joinParts(
    vehicleYear?.toString(),
    isPartOut ? 'Parting out' : (formatMileage(listing) ?? vehicleMake),
    transmission && TRANSMISSION_LABELS[transmission],
  );
}

/** The line has room for two of size, bolt pattern and construction. */
function formatWheelLine(listing: Listing): string {
  const { wheelDiameter, wheelWidth, wheelOffset, wheelPieces } = listing;
  const size = [
    formatWheelSize(wheelDiameter, wheelWidth),
    wheelOffset != null && formatOffset(wheelOffset),
  ]
    .filter(Boolean)
    .join(' ');
  const figures = [size, formatBoltPatterns(listing)].filter(Boolean);
  return joinParts(
    figures.length === 0 && CATEGORY_LABELS.wheels,
    ...figures,
    figures.length < 2 && wheelPieces && WHEEL_PIECES_LABELS[wheelPieces],
  );
}

/** "1997 · 142,000 mi · Manual", "18×9.5 +15 · 5×114.3" or "Tein · Used". */
export function formatSpecificationLine(listing: Listing): string {
  const { category, brand, condition } = listing;
  switch (category) {
    case 'vehicles':
      return formatVehicleLine(listing);
    case 'wheels':
      return formatWheelLine(listing);
    default:
      return joinParts(
        brand ?? CATEGORY_LABELS[category],
        condition && CONDITION_LABELS[condition],
      );
  }
}
