import { useState } from 'react';

import { formatNumber } from '../../../utils/text';
import { parseWholeNumber } from '../../../utils/numberInput';
import type { Bound } from './ranges';

/** `error` is user text. */
export type ParsedNumber = { value?: number; error?: string };

export type NumberInputOptions = {
  initialValue: Bound;
  formatValue?: (value: number) => string;
  parseText: (text: string) => ParsedNumber;
  /** Receives undefined for an empty field, and NaN for unreadable text. */
  onChange: (value: number | undefined) => void;
};

export type NumberInputProps = {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

/** Keeps a number field's text as typed, and returns the props of its TextField. */
export function useNumberInput({
  initialValue,
  formatValue = String,
  parseText,
  onChange,
}: NumberInputOptions): NumberInputProps {
  const [text, setText] = useState(() =>
    initialValue == null ? '' : formatValue(initialValue),
  );
  const parseOptionalText = (input: string): ParsedNumber =>
    input.trim() === '' ? {} : parseText(input);
  return {
    value: text,
    error: parseOptionalText(text).error,
    onChangeText: nextText => {
      const { value, error } = parseOptionalText(nextText);
      setText(nextText);
      onChange(error ? NaN : value);
    },
  };
}

export function parseBoundedNumber(
  text: string,
  { minimum, maximum }: { minimum: number; maximum: number },
  error = `Enter a number up to ${formatNumber(maximum)}`,
): ParsedNumber {
  const value = parseWholeNumber(text);
  return value !== null && value >= minimum && value <= maximum
    ? { value }
    : { error };
}
