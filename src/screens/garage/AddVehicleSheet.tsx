import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { OnlineSubmitButton } from '../../components/ui/OnlineSubmitButton';
import { Sheet } from '../../components/ui/Sheet';
import type { SheetController } from '../../components/ui/useSheet';
import { VehicleFields } from '../../components/vehicle/VehicleFields';
import {
  validateMake,
  validateModel,
  validateYear,
} from '../../components/vehicle/vehicleValidation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSaveVehicleMutation } from '../../services/api/vehiclesApi';
import { parseWholeNumber } from '../../utils/numberInput';

export type AddVehicleSheetProps = {
  sheet: SheetController;
  /** Runs once the sheet has closed. */
  onAdded: () => void;
};

/** Keeps what was typed when it is dismissed. */
export function AddVehicleSheet({
  sheet,
  onAdded,
}: AddVehicleSheetProps): ReactElement {
  const [saveVehicle] = useSaveVehicleMutation();
  const form = useForm({ defaultValues: { year: '', make: '', model: '' } });
  const {
    control,
    formState: { errors, isSubmitting },
  } = form;
  const year = useController({
    control,
    name: 'year',
    rules: { validate: validateYear },
  }).field;
  const make = useController({
    control,
    name: 'make',
    rules: { validate: validateMake },
  }).field;
  const model = useController({
    control,
    name: 'model',
    rules: { validate: validateModel },
  }).field;
  const submit = useFormSubmit(form, async values => {
    await saveVehicle({
      ...values,
      year: Number(parseWholeNumber(values.year)),
    }).unwrap();
    sheet.closeThen(() => {
      form.reset();
      onAdded();
    });
  });
  return (
    <Sheet
      sheet={sheet}
      title="Add a car"
      footer={
        <OnlineSubmitButton
          label="Save car"
          offlineLabel="Connect to save"
          error={errors.root?.message}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <VehicleFields
        value={{ year: year.value, make: make.value, model: model.value }}
        errors={{
          year: errors.year?.message,
          make: errors.make?.message,
          model: errors.model?.message,
        }}
        onChange={vehicle => {
          year.onChange(vehicle.year);
          make.onChange(vehicle.make);
          model.onChange(vehicle.model);
        }}
      />
    </Sheet>
  );
}
