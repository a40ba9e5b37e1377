import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { tw } from '../../constants/theme';
import type { VehicleName, YearRange } from '../../utils/vehicles';
import { TextField, type TextFieldProps } from '../ui/TextField';
import type { TextInputHandle } from '../ui/TextInput';
import {
  type VehicleSuggestion,
  VehicleSuggestions,
} from './VehicleSuggestions';

type FieldName = keyof VehicleName;

export type VehiclePickerProps = {
  value: VehicleName;
  errors?: Partial<Record<FieldName, string>>;
  /** Replaces the examples in both fields. */
  placeholder?: string;
  /** `years` is given when a chassis code was chosen. */
  onChange: (value: VehicleName, years?: YearRange) => void;
};

/** Make and model as free text, with suggestions. Either field also takes a chassis code. */
export function VehiclePicker({
  value,
  errors,
  placeholder,
  onChange,
}: VehiclePickerProps): ReactElement {
  const modelRef = useRef<TextInputHandle>(null);
  // It outlasts the focus, so that the fields below do not move under a finger.
  const [activeField, setActiveField] = useState<FieldName | null>(null);

  const selectSuggestion = (suggestion: VehicleSuggestion): void => {
    const { make, model, chassisCode, firstYear, lastYear } = suggestion;
    const years = chassisCode ? { firstYear, lastYear } : undefined;
    onChange({ make, model: model ?? '' }, years);
    setActiveField(model ? null : 'model');
    if (model) {
      Keyboard.dismiss();
    } else {
      modelRef.current?.focus();
    }
  };
  const getFieldProps = (name: FieldName): Partial<TextFieldProps> => ({
    value: value[name],
    error: errors?.[name],
    onFocus: () => setActiveField(name),
    onChangeText: text => {
      setActiveField(name);
      onChange({ make: value.make, model: value.model, [name]: text });
    },
    autoCapitalize: 'words',
    autoCorrect: false,
    style: tw`flex-1`,
  });

  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row gap-2`}>
        <TextField
          {...getFieldProps('make')}
          label="Make"
          placeholder={placeholder ?? 'Nissan, or S14'}
          maxLength={LIMITS.vehicleMake.maxLength}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => modelRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('model')}
          ref={modelRef}
          label="Model"
          placeholder={placeholder ?? 'e.g. 240SX'}
          maxLength={LIMITS.vehicleModel.maxLength}
          returnKeyType="done"
        />
      </View>
      {activeField && (
        <VehicleSuggestions
          key={activeField}
          text={value[activeField]}
          make={activeField === 'model' ? value.make : ''}
          onSelect={selectSuggestion}
        />
      )}
    </View>
  );
}
