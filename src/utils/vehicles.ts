export type VehicleName = { make: string; model: string };
export type Vehicle = VehicleName & { year: number };
/** A null year leaves that end of the range open. */
export type YearRange = { firstYear: number | null; lastYear: number | null };

/** "1995 240SX". A model such as "3" says nothing without its make. */
export function formatShortVehicle(vehicle: Vehicle): string {
  return /^\d+$/.test(vehicle.model)
    ? formatVehicle(vehicle)
    : `${vehicle.year} ${vehicle.model}`;
}

export function formatVehicle(vehicle: Vehicle): string {
  return `${vehicle.year} ${formatVehicleName(vehicle)}`;
}

export function formatVehicleName({ make, model }: VehicleName): string {
  return `${make} ${model}`;
}

export function formatYearRange({ firstYear, lastYear }: YearRange): string {
  if (firstYear === null) {
    return lastYear === null ? 'All years' : `Up to ${lastYear}`;
  }
  if (lastYear === null) {
    return `${firstYear}+`;
  }
  return firstYear === lastYear ? `${firstYear}` : `${firstYear}–${lastYear}`;
}
