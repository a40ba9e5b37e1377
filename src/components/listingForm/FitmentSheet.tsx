import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { parseWholeNumber } from '../../utils/numberInput';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import type { SheetController } from '../ui/useSheet';
import { VehiclePicker } from '../vehicle/VehiclePicker';
import {
  validateMake,
  validateModel,
  validateYear,
} from '../vehicle/vehicleValidation';

const EMPTY_VALUES = { make: '', model: '', firstYear: '', lastYear: '' };
const YEAR_FIELD_PROPS = {
  placeholder: 'Any',
  inputMode: 'numeric',
  isMonospaced: true,
  style: tw`flex-1`,
} as const;

function validateOptionalYear(text: string): string | undefined {
  return text.trim() === '' ? undefined : validateYear(text);
}

function validateLastYear(
  text: string,
  values: typeof EMPTY_VALUES,
): string | undefined {
  const firstYear = parseWholeNumber(values.firstYear) ?? -Infinity;
  const isReversed = (parseWholeNumber(text) ?? Infinity) < firstYear;
  return (
    validateOptionalYear(text) ??
    (isReversed ? `Can’t be before ${firstYear}` : undefined)
  );
}

export type FitmentSheetProps = {
  sheet: SheetController;
  onAdd: (fitment: Schemas['FitmentDetail']) => void;
};

/** Keeps what was typed when it is dismissed. */
export function FitmentSheet({
  sheet,
  onAdd,
}: FitmentSheetProps): ReactElement {
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const { control } = form;
  const make = useController({
    control,
    name: 'make',
    rules: { validate: validateMake },
  });
  const model = useController({
    control,
    name: 'model',
    rules: { validate: validateModel },
  });
  const submit = form.handleSubmit(values => {
    onAdd({
      make: values.make.trim(),
      model: values.model.trim(),
      firstYear: parseWholeNumber(values.firstYear),
      lastYear: parseWholeNumber(values.lastYear),
    });
    sheet.closeThen(() => form.reset());
  });
  return (
    <Sheet
      sheet={sheet}
      title="What does it fit?"
      footer={
        <Button
          label="Add"
          isDisabled={!sheet.isOpen}
          onPress={() => void submit()}
        />
      }
    >
      <VehiclePicker
        value={{ make: make.field.value, model: model.field.value }}
        errors={{
          make: make.fieldState.error?.message,
          model: model.fieldState.error?.message,
        }}
        onChange={(name, years) => {
          make.field.onChange(name.make);
          model.field.onChange(name.model);
          if (years) {
            const options = { shouldValidate: true };
            form.setValue('firstYear', String(years.firstYear ?? ''), options);
            form.setValue('lastYear', String(years.lastYear ?? ''), options);
          }
        }}
      />
      <View style={tw`flex-row gap-2`}>
        <FormTextField
          {...YEAR_FIELD_PROPS}
          control={control}
          name="firstYear"
          label="From year"
          rules={{ validate: validateOptionalYear, deps: 'lastYear' }}
        />
        <FormTextField
          {...YEAR_FIELD_PROPS}
          control={control}
          name="lastYear"
          label="To year"
          rules={{ validate: validateLastYear }}
        />
      </View>
    </Sheet>
  );
}
