import {
  formatBoltPatterns,
  formatMileage,
} from '../../components/listing/listingText';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  TRANSMISSION_LABELS,
  WHEEL_PIECES_LABELS,
} from '../../constants/listingLabels';
import type { Schemas } from '../../services/api/types';
import { formatOffset, formatWheelSize } from '../../utils/wheels';

export type Specification = { label: string; value: string };

/** The fields that the seller has filled in, and the category unless they imply it. */
export function listSpecifications(
  listing: Schemas['ListingCard'] & Partial<Schemas['ListingDetail']>,
): Specification[] {
  const { transmission, wheelOffset, condition } = listing;
  const isCategoryImplied = ['vehicles', 'wheels'].includes(listing.category);
  const valueByLabel = {
    Year: listing.vehicleYear?.toString(),
    Make: listing.vehicleMake,
    Model: listing.vehicleModel,
    Mileage: formatMileage(listing),
    Gearbox: transmission && TRANSMISSION_LABELS[transmission],
    Build: listing.wheelPieces && WHEEL_PIECES_LABELS[listing.wheelPieces],
    Size: formatWheelSize(listing.wheelDiameter, listing.wheelWidth),
    Offset: wheelOffset != null && formatOffset(wheelOffset),
    'Bolt pattern': formatBoltPatterns(listing),
    Quantity: listing.wheelQuantity?.toString(),
    Condition: condition && CONDITION_LABELS[condition],
    Brand: listing.brand,
    Category: !isCategoryImplied && CATEGORY_LABELS[listing.category],
    Shipping: listing.willShip && 'Will ship',
    'Part number': listing.partNumber,
  };
  return Object.entries(valueByLabel).flatMap(([label, value]) =>
    value ? [{ label, value }] : [],
  );
}
