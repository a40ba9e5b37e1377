import type { Locale } from '../../platform/types';
import type { Schemas } from '../../services/api/types';
import {
  createEmptyFormValues,
  type ListingFormValues,
} from '../../store/listingFormValues';
import { formatPriceInput, parsePrice } from '../../utils/priceInput';
import { buildVideoLink } from '../../utils/youtubeLink';
import {
  convertAttributesToContent,
  convertAttributesToValues,
} from './attributeConversion';
import { mergeTags } from './tags';

export type ListingContent = Omit<Schemas['ListingCreation'], 'idempotencyKey'>;

export function convertToFormValues(
  listing: Schemas['ListingDetail'],
  locale: Locale,
): ListingFormValues {
  const emptyValues = createEmptyFormValues(locale);
  const { currency, priceCents, placeName, lat, lng, youtubeVideoId } = listing;
  const priceFormat = { currency, decimalSeparator: locale.decimalSeparator };
  return {
    ...emptyValues,
    photos: listing.images.map(({ id, thumbnailUrl }) => ({
      id,
      url: thumbnailUrl,
    })),
    title: listing.title,
    category: listing.category,
    ...convertAttributesToValues(listing),
    mileageUnit: listing.mileageUnit ?? emptyValues.mileageUnit,
    priceType: listing.priceType,
    price: priceCents > 0 ? formatPriceInput(priceCents, priceFormat) : '',
    currency,
    description: listing.description,
    tags: [...listing.tags],
    youtubeUrl: youtubeVideoId ? buildVideoLink(youtubeVideoId) : '',
    place: { placeName, lat, lng },
  };
}

/** `values` must have passed the form's validation. */
export function convertToContent(
  values: ListingFormValues,
  imageIds: string[],
  { decimalSeparator }: Locale,
): ListingContent {
  const { category, place, priceType, currency } = values;
  if (category === null || place === null) {
    throw new Error('values.category and values.place must not be null');
  }
  const price = parsePrice(values.price, { currency, decimalSeparator });
  return {
    imageIds,
    title: values.title,
    category,
    ...convertAttributesToContent(values),
    priceType,
    priceCents: priceType === 'free' ? 0 : price.minorUnits,
    currency,
    description: values.description,
    tags: mergeTags(values.tags, values.tagInput),
    youtubeUrl: values.youtubeUrl.trim() || null,
    ...place,
  };
}
