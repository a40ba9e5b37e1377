import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Schemas } from '../../services/api/types';
import { useSuggestVehiclesQuery } from '../../services/api/vehiclesApi';
import { joinParts } from '../../utils/text';
import { formatYearRange } from '../../utils/vehicles';
import { Chip } from '../ui/Chip';
import { SuggestionRow } from './SuggestionRow';

export type VehicleSuggestion = Schemas['VehicleSuggestion'];

/** A VIN in the wrong field must not reach the server in a URL. */
const VIN_LIKE_PATTERN = /(?=[a-z]*\d)[a-z\d]{12}/i;

function formatSuggestion(
  suggestion: VehicleSuggestion,
  isMakeKnown: boolean,
): string {
  const { make, model, chassisCode } = suggestion;
  const name = isMakeKnown && model ? model : `${make} ${model ?? ''}`.trim();
  return joinParts(
    name,
    chassisCode,
    chassisCode && formatYearRange(suggestion),
  );
}

export type VehicleSuggestionsProps = {
  text: string;
  /** Empty to search every make. */
  make: string;
  onSelect: (suggestion: VehicleSuggestion) => void;
};

/** Free text is accepted, so a failed request shows nothing. */
export function VehicleSuggestions({
  text,
  make,
  onSelect,
}: VehicleSuggestionsProps): ReactElement | null {
  const q = useDebouncedValue(text);
  const isVinLike = [q, make].some(name => VIN_LIKE_PATTERN.test(name));
  const { data, isError } = useSuggestVehiclesQuery(
    isVinLike ? skipToken : { q, make },
  );
  if (isVinLike || isError || !data?.items.length) {
    return null;
  }
  return (
    <SuggestionRow>
      {data.items.map((suggestion, index) => (
        <Chip
          key={index}
          label={formatSuggestion(suggestion, make.trim() !== '')}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </SuggestionRow>
  );
}
