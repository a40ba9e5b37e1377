import { Platform } from 'react-native';

import { formatInches } from '../../utils/wheels';
import type { Option } from '../ui/option';
import type { TextFieldProps } from '../ui/TextField';

function createInchOptions(values: number[]): Option<number>[] {
  return values.map(value => ({ value, label: formatInches(value) }));
}

function listSteps(first: number, last: number, step: number): number[] {
  const length = (last - first) / step + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}

export const DIAMETER_OPTIONS = createInchOptions([
  10,
  ...listSteps(12, 24, 1),
  ...listSteps(26, 30, 2),
]);
export const WIDTH_OPTIONS = createInchOptions(listSteps(4, 14, 0.5));

export const OFFSET_INPUT_PROPS = {
  // The number pads of iOS have no minus sign.
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation',
    default: 'numeric',
  } as const),
  autoCorrect: false,
  isMonospaced: true,
} satisfies Partial<TextFieldProps>;
