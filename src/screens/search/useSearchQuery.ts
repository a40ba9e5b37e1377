import { usePlatform } from '../../platform/PlatformContext';
import type { ListingSearch } from '../../services/api/searchApi';
import { selectAreaPlace, selectAreaQuery } from '../../store/areaSlice';
import { useAppSelector } from '../../store/hooks';
import type { SearchCriteria } from '../../store/searchSlice';

/** The whole request: `criteria`, the area, and what the sort requires. Null while the area is unknown. */
export function useSearchQuery(criteria: SearchCriteria): ListingSearch | null {
  const area = useAppSelector(selectAreaQuery);
  const place = useAppSelector(selectAreaPlace);
  const { currencyCode } = usePlatform().locale;
  if (area === null) {
    return null;
  }
  const query = { ...criteria, ...area };
  switch (criteria.sort) {
    case 'nearest':
      return place
        ? { ...query, lat: place.lat, lng: place.lng }
        : { ...query, sort: 'newest' };
    case 'price_asc':
    case 'price_desc':
      return { ...query, currency: criteria.currency ?? currencyCode };
    default:
      return query;
  }
}
