import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { type Control, Controller, useController } from 'react-hook-form';
import { BUSINESS_TYPE_LABELS } from '../../constants/accountLabels';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { createOptions } from '../ui/option';
import { SelectField } from '../ui/SelectField';
import { SwitchRow } from '../ui/SwitchRow';
import type { ProfileValues } from './profileValues';

const BUSINESS_TYPE_OPTIONS = createOptions(BUSINESS_TYPE_LABELS);

export type ProfileFieldsProps = { control: Control<ProfileValues> };

function BusinessFields({ control }: ProfileFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="businessName"
        label="Business name"
        rules={{ required: 'Enter the name of your business' }}
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="businessType"
        rules={{ required: 'Choose the type of your business' }}
        render={({ field, fieldState }) => (
          <SelectField
            label="Business type"
            options={BUSINESS_TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}

export function ProfileFields({ control }: ProfileFieldsProps): ReactElement {
  const { field: isBusinessField } = useController({
    control,
    name: 'isBusiness',
  });

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        rules={{ required: 'Enter the name that others will see' }}
        hint="Shown on your listings, messages and reviews."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Card>
        <SwitchRow
          label="I sell as a business"
          description="Adds a business badge to your listings"
          icon={Store}
          value={isBusinessField.value}
          onChange={isBusinessField.onChange}
        />
      </Card>
      {isBusinessField.value && <BusinessFields control={control} />}
    </>
  );
}
