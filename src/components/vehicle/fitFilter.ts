import type { ListingSearch } from '../../services/api/searchApi';
import type { Vehicle } from '../../utils/vehicles';

export type FitParameters = Pick<
  ListingSearch,
  'fitsYear' | 'fitsMake' | 'fitsModel'
>;

/** A null `vehicle` clears the filter. */
export function buildFitParameters(vehicle: Vehicle | null): FitParameters {
  return {
    fitsYear: vehicle?.year,
    fitsMake: vehicle?.make,
    fitsModel: vehicle?.model,
  };
}

export function getFilteredVehicle({
  fitsYear: year,
  fitsMake: make,
  fitsModel: model,
}: FitParameters): Vehicle | null {
  return year && make && model ? { year, make, model } : null;
}
