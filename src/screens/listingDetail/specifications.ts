import { formatMileage } from '../../components/listing/listingText';
import {
  CATEGORY_LABELS,
  WHEEL_PIECES_LABELS,
} from '../../constants/listingLabels';
import type { Schemas } from '../../services/api/types';

export type Specification = { label: string; value: string };

/** The category and those of its fields that the seller has filled in. */
export function listSpecifications(
  listing: Schemas['ListingCard'],
): Specification[] {
  const valueByLabel = {
    Year: listing.vehicleYear?.toString(),
    Make: listing.vehicleMake,
    Model: listing.vehicleModel,
    Mileage: formatMileage(listing),
    Build: listing.wheelPieces && WHEEL_PIECES_LABELS[listing.wheelPieces],
    Category: CATEGORY_LABELS[listing.category],
  };
  return Object.entries(valueByLabel).flatMap(([label, value]) =>
    value ? [{ label, value }] : [],
  );
}
