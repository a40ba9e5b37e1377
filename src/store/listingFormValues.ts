import * as s from 'superstruct';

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
): s.Struct<Key, unknown> {
  return s.enums(Object.keys(labels) as Key[]);
}

function createNullableSchema<Value, Shape>(
  schema: s.Struct<Value, Shape>,
): s.Struct<Value | null, Shape> {
  return s.defaulted(s.nullable(schema), null);
}

const textSchema = s.defaulted(s.string(), '');
const flagSchema = s.defaulted(s.boolean(), false);
const inchesSchema = createNullableSchema(s.number());

const fitmentSchema = s.object({
  make: s.string(),
  model: s.string(),
  firstYear: s.nullable(s.number()),
  lastYear: s.nullable(s.number()),
});

const photoSchema = s.object({
  /** The name of a local file, or the id of an image that the listing already has. */
  id: s.string(),
  /** Null for a local file. */
  url: s.nullable(s.string()),
});

/** The listing form as typed. Give a new field a default, so that stored drafts still load. */
export const listingFormSchema = s.object({
  photos: s.defaulted(s.array(photoSchema), () => []),
  title: textSchema,
  category: createNullableSchema(createKeySchema(CATEGORY_LABELS)),
  wheelPieces: createNullableSchema(createKeySchema(WHEEL_PIECES_LABELS)),
  wheelDiameter: inchesSchema,
  wheelWidth: inchesSchema,
  wheelOffset: textSchema,
  wheelQuantity: textSchema,
  boltPatterns: s.defaulted(s.array(s.string()), () => []),
  condition: createNullableSchema(createKeySchema(CONDITION_LABELS)),
  brand: textSchema,
  partNumber: textSchema,
  willShip: flagSchema,
  isUniversal: flagSchema,
  fitments: s.defaulted(s.array(fitmentSchema), () => []),
  /** The vehicle listing from which this part comes. */
  donor: createNullableSchema(s.object({ id: s.string(), title: s.string() })),
  vehicleYear: textSchema,
  vehicleMake: textSchema,
  vehicleModel: textSchema,
  vehicleMileage: textSchema,
  mileageUnit: s.enums(['km', 'mi']),
  transmission: createNullableSchema(createKeySchema(TRANSMISSION_LABELS)),
  isPartOut: flagSchema,
  priceType: s.defaulted(createKeySchema(PRICE_TYPE_LABELS), 'fixed'),
  price: textSchema,
  currency: s.string(),
  description: textSchema,
  tags: s.defaulted(s.array(s.string()), () => []),
  /** Text that is not a chip yet. It counts as a tag on submit. */
  tagInput: textSchema,
  youtubeUrl: textSchema,
  place: createNullableSchema(
    s.object({ placeName: s.string(), lat: s.number(), lng: s.number() }),
  ),
});

export type ListingFormValues = s.Infer<typeof listingFormSchema>;
export type ListingPhoto = s.Infer<typeof photoSchema>;

export function createEmptyFormValues(locale: Locale): ListingFormValues {
  return s.create(
    {
      currency: locale.currencyCode,
      mileageUnit: getDefaultMileageUnit(locale.countryCode),
    },
    listingFormSchema,
  );
}

export function listLocalPhotoNames(photos: ListingPhoto[]): string[] {
  return photos.filter(photo => photo.url === null).map(photo => photo.id);
}
