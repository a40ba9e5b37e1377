import * as v from 'valibot';

import {
  CATEGORY_LABELS,
  PRICE_TYPE_LABELS,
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
  vehicleYear: textSchema,
  vehicleMake: textSchema,
  vehicleModel: textSchema,
  vehicleMileage: textSchema,
  mileageUnit: v.picklist(['km', 'mi']),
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
