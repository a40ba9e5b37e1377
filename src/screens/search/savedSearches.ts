import { shallowEqual } from 'react-redux';

import type { Schemas } from '../../services/api/types';
import type { SearchCriteria } from '../../store/searchSlice';
import { formatDistance, getTownName } from '../../utils/geo';
import { joinParts } from '../../utils/text';
import { listAppliedFilters } from './filters/filters';

export type SearchDefinition = Pick<
  Schemas['SavedSearchCreation'],
  'filters' | 'area'
>;

export const SAVED_SEARCH_BENEFIT =
  'Save a search, and we’ll tell you when someone posts a match.';

/** The server sends an unset filter as null, and an unset keyword as ''. */
export function omitUnsetFilters(filters: SearchCriteria): SearchCriteria {
  return Object.fromEntries(
    Object.entries(filters).filter(([, value]) => (value ?? '') !== ''),
  );
}

function listFilterLabels(filters: SearchCriteria): string[] {
  return listAppliedFilters(omitUnsetFilters(filters)).map(
    ({ label }) => label,
  );
}

export function formatSearchName(filters: SearchCriteria): string {
  return filters.q || (listFilterLabels(filters)[0] ?? 'All listings');
}

/** The filters that the name does not already state. */
export function formatFilterSummary(filters: SearchCriteria): string {
  return joinParts(...listFilterLabels(filters).slice(filters.q ? 0 : 1));
}

export function formatArea(area: SearchDefinition['area']): string {
  return area
    ? joinParts(
        area.placeName && getTownName(area.placeName),
        formatDistance(area.radiusKm),
      )
    : 'Worldwide';
}

function buildComparisonKey({ filters, area }: SearchDefinition): object {
  const q = filters.q?.toLowerCase();
  const { lat, lng, radiusKm } = area ?? {};
  return { ...omitUnsetFilters({ ...filters, q }), lat, lng, radiusKm };
}

export function isSameSearch(
  first: SearchDefinition,
  second: SearchDefinition,
): boolean {
  return shallowEqual(buildComparisonKey(first), buildComparisonKey(second));
}
