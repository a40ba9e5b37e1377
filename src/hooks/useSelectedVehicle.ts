import {
  type SavedVehicle,
  useListSavedVehiclesQuery,
} from '../services/api/vehiclesApi';
import { useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/sessionSlice';

/** Null for a guest, for a user with no saved vehicle, and until the list has loaded. */
export function useSelectedVehicle(): SavedVehicle | null {
  const isGuest = useAppSelector(selectUserId) === null;
  const { currentData } = useListSavedVehiclesQuery(undefined, {
    skip: isGuest,
  });
  return currentData?.items.find(vehicle => vehicle.isSelected) ?? null;
}
