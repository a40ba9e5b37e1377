import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { WiderAreaButton } from '../../components/area/WiderAreaButton';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import type { Schemas } from '../../services/api/types';
import { useAppDispatch } from '../../store/hooks';
import { criteriaChanged, type SearchCriteria } from '../../store/searchSlice';
import {
  listAppliedFilters,
  removeAllFilters,
  removeFilter,
} from './filters/filters';

const MAX_REMOVAL_COUNT = 2;

type Alternative = { label: string; criteria: SearchCriteria | null };

/** The removals that the server found to give results, the most results first. */
function listFilterRemovals(
  criteria: SearchCriteria,
  count: Schemas['SearchCount'] | undefined,
): Alternative[] {
  return (count?.filterRemovals ?? [])
    .flatMap(({ parameters }) =>
      listAppliedFilters(criteria).filter(({ filter }) =>
        filter.parameters.some(name => parameters.includes(name)),
      ),
    )
    .slice(0, MAX_REMOVAL_COUNT)
    .map(({ filter, label }) => ({
      label: `Remove “${label}”`,
      criteria: removeFilter(criteria, filter),
    }));
}

function getFallbackAlternative(criteria: SearchCriteria): Alternative {
  return listAppliedFilters(criteria).length > 0
    ? { label: 'Remove all filters', criteria: removeAllFilters(criteria) }
    : { label: 'Start a new search', criteria: null };
}

export type EmptyResultsProps = {
  criteria: SearchCriteria;
  /** Undefined when the count could not be loaded. */
  count: Schemas['SearchCount'] | undefined;
};

export function EmptyResults({
  criteria,
  count,
}: EmptyResultsProps): ReactElement {
  const dispatch = useAppDispatch();
  const removals = listFilterRemovals(criteria, count);
  const widerArea = count?.widerArea;
  const hasAlternative = removals.length > 0 || Boolean(widerArea);
  const alternatives = hasAlternative
    ? removals
    : [getFallbackAlternative(criteria)];
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message={
        hasAlternative
          ? 'You’re one change away from some results.'
          : 'Try another word, such as a part name or a chassis code.'
      }
    >
      {widerArea && <WiderAreaButton radiusKm={widerArea.radiusKm} />}
      {alternatives.map((alternative, index) => (
        <Button
          key={alternative.label}
          label={alternative.label}
          variant={index === 0 && !widerArea ? 'primary' : 'secondary'}
          onPress={() => dispatch(criteriaChanged(alternative.criteria))}
        />
      ))}
    </EmptyState>
  );
}
