import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionalSelectField } from '../../../components/ui/OptionalSelectField';
import { TextField } from '../../../components/ui/TextField';
import { BoltPatternField } from '../../../components/wheel/BoltPatternField';
import {
  DIAMETER_OPTIONS,
  OFFSET_INPUT_PROPS,
  WIDTH_OPTIONS,
} from '../../../components/wheel/wheelInputs';
import { tw } from '../../../constants/theme';
import {
  formatBoltPattern,
  formatInches,
  formatOffset,
  OFFSET_ERROR,
  parseOffset,
} from '../../../utils/wheels';
import { type Bound, formatRange, isRangeReversed } from './ranges';
import type { Filter } from './types';
import { useNumberInput } from './useNumberInput';

type BoundFieldProps = {
  label: string;
  value: Bound;
  error?: string;
  onChange: (bound: number | undefined) => void;
};

function WidthField({ onChange, ...props }: BoundFieldProps): ReactElement {
  return (
    <OptionalSelectField
      {...props}
      placeholder="Any"
      options={WIDTH_OPTIONS}
      onChange={width => onChange(width ?? undefined)}
      style={tw`flex-1`}
    />
  );
}

function OffsetField({
  label,
  value,
  error,
  onChange,
}: BoundFieldProps): ReactElement {
  const input = useNumberInput({
    value,
    formatValue: formatOffset,
    parseText: text => {
      const offset = parseOffset(text);
      return offset === null ? { error: OFFSET_ERROR } : { value: offset };
    },
    onChange,
  });
  return (
    <TextField
      {...OFFSET_INPUT_PROPS}
      {...input}
      label={label}
      error={input.error ?? error}
      placeholder="Any"
      style={tw`flex-1`}
    />
  );
}

function createRangeFilter(
  dimension: 'Width' | 'Offset',
  BoundField: (props: BoundFieldProps) => ReactElement,
  formatBound: (bound: number) => string,
): Filter {
  const min = `minWheel${dimension}` as const;
  const max = `maxWheel${dimension}` as const;
  const noun = dimension.toLowerCase();
  return {
    parameters: [min, max],
    category: 'wheels',
    formatLabel: criteria => {
      const range = formatRange(criteria[min], criteria[max], formatBound);
      return (
        range && `${dimension} ${range.toLowerCase().replace('–', ' to ')}`
      );
    },
    isValid: criteria => !isRangeReversed(criteria[min], criteria[max]),
    Section: ({ criteria, onChange }) => (
      <View style={tw`flex-row gap-3`}>
        <BoundField
          label={`Min ${noun}`}
          value={criteria[min]}
          onChange={bound => onChange({ [min]: bound })}
        />
        <BoundField
          label={`Max ${noun}`}
          value={criteria[max]}
          error={
            isRangeReversed(criteria[min], criteria[max])
              ? `Can’t be below the min ${noun}`
              : undefined
          }
          onChange={bound => onChange({ [max]: bound })}
        />
      </View>
    ),
  };
}

export const widthFilter = createRangeFilter('Width', WidthField, formatInches);
export const offsetFilter = createRangeFilter(
  'Offset',
  OffsetField,
  formatOffset,
);

export const boltPatternFilter: Filter = {
  parameters: ['boltPattern'],
  category: 'wheels',
  isHalfWidth: true,
  formatLabel: ({ boltPattern }) =>
    boltPattern && formatBoltPattern(boltPattern),
  Section: ({ criteria, onChange }) => (
    <BoltPatternField
      label="Bolt pattern"
      placeholder="Any"
      value={criteria.boltPattern}
      onChange={pattern => onChange({ boltPattern: pattern ?? undefined })}
    />
  ),
};

export const diameterFilter: Filter = {
  parameters: ['wheelDiameter'],
  category: 'wheels',
  isHalfWidth: true,
  formatLabel: ({ wheelDiameter }) =>
    wheelDiameter ? formatInches(wheelDiameter) : null,
  Section: ({ criteria, onChange }) => (
    <OptionalSelectField
      label="Diameter"
      placeholder="Any"
      options={DIAMETER_OPTIONS}
      value={criteria.wheelDiameter}
      onChange={diameter => onChange({ wheelDiameter: diameter ?? undefined })}
    />
  ),
};
