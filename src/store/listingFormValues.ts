import * as v from 'valibot';

import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  PRICE_TYPE_LABELS,
  TRANSMISSION_LABELS,
  WHEEL_PIECES_LABELS,
} from '../constants/listingLabels';
import type { Locale } from '../platform/types';
import { getDefaultMileageUnit } from '../utils/mileage';

function createKeySchema<Key extends string>(
  labels: Record<Key, string>,
): v.PicklistSchema<Key[], undefined> {
  return v.picklist(Object.keys(labels) as Key[]);
}

const textSchema = v.optional(v.string(), '');
const flagSchema = v.optional(v.boolean(), false);
const inchesSchema = v.nullish(v.number(), null);

const fitmentSchema = v.object({
  make: v.string(),
  model: v.string(),
  firstYear: v.nullable(v.number()),
  lastYear: v.nullable(v.number()),
});

const photoSchema = v.object({
  /** The name of a local file, or the id of an image that the listing already has. */
  id: v.string(),
  /** Null for a local file. */
  url: v.nullable(v.string()),
});

/** The listing form as typed. Give a new field a default, so that stored drafts still load. */
export const listingFormSchema = v.object({
  photos: v.optional(v.array(photoSchema), () => []),
  title: textSchema,
  category: v.nullish(createKeySchema(CATEGORY_LABELS), null),
  wheelPieces: v.nullish(createKeySchema(WHEEL_PIECES_LABELS), null),
  wheelDiameter: inchesSchema,
  wheelWidth: inchesSchema,
  wheelOffset: textSchema,
  wheelQuantity: textSchema,
  boltPatterns: v.optional(v.array(v.string()), () => []),
  condition: v.nullish(createKeySchema(CONDITION_LABELS), null),
  brand: textSchema,
  partNumber: textSchema,
  willShip: flagSchema,
  isUniversal: flagSchema,
  fitments: v.optional(v.array(fitmentSchema), () => []),
  /** The vehicle listing from which this part comes. */
  donor: v.nullish(v.object({ id: v.string(), title: v.string() }), null),
  vehicleYear: textSchema,
  vehicleMake: textSchema,
  vehicleModel: textSchema,
  vehicleMileage: textSchema,
  mileageUnit: v.picklist(['km', 'mi']),
  transmission: v.nullish(createKeySchema(TRANSMISSION_LABELS), null),
  isPartOut: flagSchema,
  priceType: v.optional(createKeySchema(PRICE_TYPE_LABELS), 'fixed'),
  price: textSchema,
  currency: v.string(),
  description: textSchema,
  tags: v.optional(v.array(v.string()), () => []),
  /** Text that is not a chip yet. It counts as a tag on submit. */
  tagInput: textSchema,
  youtubeUrl: textSchema,
  place: v.nullish(
    v.object({ placeName: v.string(), lat: v.number(), lng: v.number() }),
    null,
  ),
});

export type ListingFormValues = v.InferOutput<typeof listingFormSchema>;
export type ListingPhoto = v.InferOutput<typeof photoSchema>;

export function createEmptyFormValues(locale: Locale): ListingFormValues {
  return v.parse(listingFormSchema, {
    currency: locale.currencyCode,
    mileageUnit: getDefaultMileageUnit(locale.countryCode),
  });
}

export function listLocalPhotoNames(photos: ListingPhoto[]): string[] {
  return photos.filter(photo => photo.url === null).map(photo => photo.id);
}
