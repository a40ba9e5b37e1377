import {
  convertToContent,
  convertToFormValues,
  type ListingContent,
} from '../../components/listingForm/conversion';
import type { Locale } from '../../platform/types';
import type { Schemas } from '../../services/api/types';

type FieldName = keyof ListingContent;

/** The fields of a group form one value, so a change to one sends all. */
const FIELD_GROUPS: FieldName[][] = [
  ['priceType', 'priceCents', 'currency'],
  ['placeName', 'lat', 'lng'],
  ['vehicleMake', 'vehicleModel'],
  ['vehicleMileage', 'mileageUnit'],
  ['isUniversal', 'fitments'],
];

function getFieldGroup(name: FieldName): FieldName[] {
  return FIELD_GROUPS.find(group => group.includes(name)) ?? [name];
}

/** Omits the fields that the seller left as in `listing`, which another device may have changed since. */
export function computeChanges(
  listing: Schemas['ListingDetail'],
  content: ListingContent,
  locale: Locale,
): Schemas['ListingChanges'] {
  const initialContent = convertToContent(
    convertToFormValues(listing, locale),
    listing.images.map(({ id }) => id),
    locale,
  );
  const isChanged = (name: FieldName): boolean =>
    JSON.stringify(content[name]) !== JSON.stringify(initialContent[name]);
  return Object.fromEntries(
    Object.entries(content).filter(([name]) =>
      getFieldGroup(name as FieldName).some(isChanged),
    ),
  );
}
