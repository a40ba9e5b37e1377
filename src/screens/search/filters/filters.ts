import type { SearchCriteria } from '../../../store/searchSlice';
import { categoryFilter } from './categoryFilter';
import {
  priceTypeFilter,
  transmissionFilter,
  wheelPiecesFilter,
} from './choiceFilters';
import { fitFilter } from './fitFilter';
import { mileageFilter } from './mileageFilter';
import {
  brandFilter,
  conditionFilter,
  partNumberFilter,
  partOutFilter,
  quantityFilter,
  shippingFilter,
} from './partFilters';
import { priceFilter } from './priceFilter';
import type { Filter } from './types';
import { makeFilter, modelFilter } from './vehicleNameFilters';
import {
  boltPatternFilter,
  diameterFilter,
  offsetFilter,
  widthFilter,
} from './wheelFilters';
import { yearFilter } from './yearFilter';

/** In the order of the sheet and the chips. A new filter is one more entry. */
const FILTERS: Filter[] = [
  fitFilter,
  categoryFilter,
  wheelPiecesFilter,
  boltPatternFilter,
  diameterFilter,
  widthFilter,
  offsetFilter,
  quantityFilter,
  makeFilter,
  modelFilter,
  yearFilter,
  mileageFilter,
  transmissionFilter,
  partOutFilter,
  priceTypeFilter,
  priceFilter,
  conditionFilter,
  brandFilter,
  partNumberFilter,
  shippingFilter,
];

export type AppliedFilter = { filter: Filter; label: string };

export function listOfferedFilters({ category }: SearchCriteria): Filter[] {
  return FILTERS.filter(filter =>
    filter.category
      ? filter.category === category
      : !category || filter.excludedCategory !== category,
  );
}

export function listAppliedFilters(criteria: SearchCriteria): AppliedFilter[] {
  return FILTERS.flatMap(filter => {
    const label = filter.formatLabel(criteria);
    return label ? [{ filter, label }] : [];
  });
}

function omitFilters(
  criteria: SearchCriteria,
  filters: Filter[],
): SearchCriteria {
  const result = { ...criteria };
  for (const parameter of filters.flatMap(filter => filter.parameters)) {
    delete result[parameter];
  }
  return result;
}

/** Drops the filters that belong to a category other than the chosen one. */
export function normalizeCriteria(criteria: SearchCriteria): SearchCriteria {
  const offeredFilters = listOfferedFilters(criteria);
  return omitFilters(
    criteria,
    FILTERS.filter(filter => !offeredFilters.includes(filter)),
  );
}

export function removeFilter(
  criteria: SearchCriteria,
  filter: Filter,
): SearchCriteria {
  return normalizeCriteria(omitFilters(criteria, [filter]));
}

/** Keeps the keyword and the sort. */
export function removeAllFilters(criteria: SearchCriteria): SearchCriteria {
  return omitFilters(criteria, FILTERS);
}

export function areCriteriaValid(criteria: SearchCriteria): boolean {
  return (
    !Object.values(criteria).some(Number.isNaN) &&
    FILTERS.every(filter => filter.isValid?.(criteria) ?? true)
  );
}
