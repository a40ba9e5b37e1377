import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useShowToast } from '../../components/ui/Toast';
import type { SheetController } from '../../components/ui/useSheet';
import { getErrorMessage } from '../../services/api/errors';
import {
  type SavedVehicle,
  useDeleteSavedVehicleMutation,
} from '../../services/api/vehiclesApi';
import { formatVehicle } from '../../utils/vehicles';

export type RemoveVehicleSheetProps = {
  sheet: SheetController;
  vehicle: SavedVehicle;
};

export function RemoveVehicleSheet({
  sheet,
  vehicle,
}: RemoveVehicleSheetProps): ReactElement {
  const showToast = useShowToast();
  const [deleteVehicle, { isLoading, error }] = useDeleteSavedVehicleMutation();
  const remove = async (): Promise<void> => {
    if ((await deleteVehicle(vehicle.id)).data) {
      sheet.closeThen(() => showToast({ message: 'Car removed' }));
    }
  };
  return (
    <ConfirmSheet
      sheet={sheet}
      title="Remove this car?"
      message={`Parts that fit your ${formatVehicle(vehicle)} will no longer be marked.`}
      confirmLabel="Remove car"
      offlineLabel="Connect to remove"
      isLoading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={() => void remove()}
    />
  );
}
