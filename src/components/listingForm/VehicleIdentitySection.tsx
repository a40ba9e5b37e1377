import type { ReactElement } from 'react';

import { VehicleFields } from '../vehicle/VehicleFields';
import {
  validateMake,
  validateModel,
  validateYear,
} from '../vehicle/vehicleValidation';
import { ListingField } from './ListingField';

/** Binds three form fields to one control, since a suggestion or a VIN sets several at once. */
export function VehicleIdentitySection(): ReactElement {
  return (
    <ListingField name="vehicleYear" validate={validateYear}>
      {year => (
        <ListingField name="vehicleMake" validate={validateMake}>
          {make => (
            <ListingField name="vehicleModel" validate={validateModel}>
              {model => (
                <VehicleFields
                  value={{
                    year: year.value,
                    make: make.value,
                    model: model.value,
                  }}
                  errors={{
                    year: year.error,
                    make: make.error,
                    model: model.error,
                  }}
                  onChange={vehicle => {
                    year.onChange(vehicle.year);
                    make.onChange(vehicle.make);
                    model.onChange(vehicle.model);
                  }}
                />
              )}
            </ListingField>
          )}
        </ListingField>
      )}
    </ListingField>
  );
}
