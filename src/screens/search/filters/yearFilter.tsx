import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '../../../components/ui/TextField';
import { LIMITS } from '../../../constants/limits';
import { tw } from '../../../constants/theme';
import { type Bound, formatRange, isRangeReversed } from './ranges';
import type { Filter, FilterSectionProps } from './types';
import { parseBoundedNumber, useNumberInput } from './useNumberInput';

const YEAR_LENGTH = 4;

type YearFieldProps = {
  label: string;
  value: Bound;
  rangeError?: string;
  onChange: (year: number | undefined) => void;
};

function YearField({
  label,
  rangeError,
  ...options
}: YearFieldProps): ReactElement {
  const input = useNumberInput({
    ...options,
    parseText: text =>
      parseBoundedNumber(text, LIMITS.minYear, 'Enter a year, such as 1995'),
  });
  return (
    <TextField
      {...input}
      isMonospaced
      label={label}
      error={input.error ?? rangeError}
      placeholder="Any"
      inputMode="numeric"
      maxLength={YEAR_LENGTH}
      style={tw`flex-1`}
    />
  );
}

function YearSection({
  criteria: { minYear, maxYear },
  onChange,
}: FilterSectionProps): ReactElement {
  return (
    <View style={tw`flex-row gap-3`}>
      <YearField
        label="From year"
        value={minYear}
        onChange={year => onChange({ minYear: year })}
      />
      <YearField
        label="To year"
        value={maxYear}
        rangeError={
          isRangeReversed(minYear, maxYear)
            ? `Can’t be before ${minYear}`
            : undefined
        }
        onChange={year => onChange({ maxYear: year })}
      />
    </View>
  );
}

export const yearFilter: Filter = {
  parameters: ['minYear', 'maxYear'],
  category: 'vehicles',
  formatLabel: ({ minYear, maxYear }) => formatRange(minYear, maxYear, String),
  isValid: ({ minYear, maxYear }) => !isRangeReversed(minYear, maxYear),
  Section: YearSection,
};
