import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import type { VehicleName, YearRange } from '../../utils/vehicles';
import { Chip } from '../ui/Chip';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';
import { SuggestionRow } from './SuggestionRow';
import { VehiclePicker } from './VehiclePicker';
import { VinField } from './VinField';

export type VehicleValues = VehicleName & { year: string };

function listYears({ firstYear, lastYear }: YearRange): string[] {
  const last = lastYear ?? new Date().getFullYear();
  const first = firstYear ?? last;
  return Array.from({ length: last - first + 1 }, (_, n) => String(first + n));
}

export type VehicleFieldsProps = {
  value: VehicleValues;
  errors: Partial<VehicleValues>;
  onChange: (value: VehicleValues) => void;
};

/** One vehicle: typed, picked from the suggestions, or decoded from its VIN. */
export function VehicleFields({
  value,
  errors,
  onChange,
}: VehicleFieldsProps): ReactElement {
  const [suggestedYears, setSuggestedYears] = useState<string[]>([]);
  const [isVinShown, setIsVinShown] = useState(false);

  const fillDecoded = ({ year, make, model }: Schemas['DecodedVin']): void => {
    const isOtherMake =
      !!make && make.toLowerCase() !== value.make.trim().toLowerCase();
    onChange({
      year: String(year ?? value.year),
      make: make ?? value.make,
      model: model ?? (isOtherMake ? '' : value.model),
    });
    setSuggestedYears([]);
    setIsVinShown(model === null);
  };

  return (
    <View style={tw`gap-4.5`}>
      <VehiclePicker
        value={value}
        errors={errors}
        onChange={(name, years) => {
          onChange({ ...value, ...name });
          setSuggestedYears(years ? listYears(years) : []);
        }}
      />
      <View style={tw`gap-1`}>
        <TextField
          isMonospaced
          label="Year"
          placeholder="e.g. 1995"
          inputMode="numeric"
          returnKeyType="done"
          value={value.year}
          error={errors.year}
          onChangeText={year => onChange({ ...value, year })}
          labelAccessory={
            !isVinShown && (
              <TextButton
                label="Fill in from a VIN"
                onPress={() => setIsVinShown(true)}
              />
            )
          }
        />
        {suggestedYears.length > 0 && (
          <SuggestionRow>
            {suggestedYears.map(year => (
              <Chip
                key={year}
                label={year}
                isSelected={year === value.year}
                onPress={() => onChange({ ...value, year })}
              />
            ))}
          </SuggestionRow>
        )}
      </View>
      {isVinShown && <VinField onDecoded={fillDecoded} />}
    </View>
  );
}
