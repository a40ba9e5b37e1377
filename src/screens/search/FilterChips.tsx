import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { selectAreaPlace, worldwideSelected } from '../../store/areaSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { criteriaChanged, type SearchCriteria } from '../../store/searchSlice';
import { formatDistance, getTownName } from '../../utils/geo';
import { joinParts } from '../../utils/text';
import { listAppliedFilters, removeFilter } from './filters/filters';

type RemovableChipProps = { label: string; onRemove: () => void };

function RemovableChip({ label, onRemove }: RemovableChipProps): ReactElement {
  return (
    <Chip
      isSelected
      label={label}
      accessibilityLabel={`Remove filter ${label}`}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}

export type FilterChipsProps = {
  criteria: SearchCriteria;
  /** The radius that limits the results, if one does. */
  radiusKm: number | null | undefined;
};

export function FilterChips({
  criteria,
  radiusKm,
}: FilterChipsProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const placeName = useAppSelector(selectAreaPlace)?.placeName;
  const appliedFilters = listAppliedFilters(criteria);
  if (appliedFilters.length === 0 && !radiusKm) {
    return null;
  }
  return (
    <ChipRow>
      {appliedFilters.map(({ filter, label }) => (
        <RemovableChip
          key={filter.parameters[0]}
          label={label}
          onRemove={() =>
            dispatch(criteriaChanged(removeFilter(criteria, filter)))
          }
        />
      ))}
      {radiusKm ? (
        <RemovableChip
          label={joinParts(
            placeName && getTownName(placeName),
            formatDistance(radiusKm),
          )}
          onRemove={() => dispatch(worldwideSelected())}
        />
      ) : null}
    </ChipRow>
  );
}
