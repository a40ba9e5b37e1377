import { skipToken } from '@reduxjs/toolkit/query';

import type { VisibleArea } from '../../../components/map/TileMap';
import { useListMapPinsQuery } from '../../../services/api/mapApi';
import type { Schemas } from '../../../services/api/types';
import type { SearchCriteria } from '../../../store/searchSlice';

const NO_PINS: Schemas['MapPin'][] = [];

export type MapPins = {
  /** The previous pins stay while the next ones load. */
  items: Schemas['MapPin'][];
  total: { count: number; isCapped: boolean } | undefined;
  isError: boolean;
  refetch: () => void;
};

/** The matches in `visibleArea`, which replaces the radius. No request is sent without one. */
export function useMapPins(
  { sort, ...filters }: SearchCriteria,
  visibleArea: VisibleArea | undefined,
): MapPins {
  const { data, isError, refetch } = useListMapPinsQuery(
    visibleArea ? { ...filters, ...visibleArea.bounds } : skipToken,
  );
  return {
    items: data?.items ?? NO_PINS,
    total:
      data && !isError
        ? { count: data.items.length, isCapped: data.isCapped }
        : undefined,
    isError,
    refetch: () => void refetch(),
  };
}
