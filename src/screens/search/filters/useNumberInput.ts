import { useState } from 'react';

import { formatNumber } from '../../../utils/text';
import { parseWholeNumber } from '../../../utils/numberInput';
import type { Bound } from './ranges';

/** `error` is user text. */
export type ParsedNumber = { value?: number; error?: string };

export type NumberInputOptions = {
  value: Bound;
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
  value,
  formatValue = String,
  parseText,
  onChange,
}: NumberInputOptions): NumberInputProps {
  const formatBound = (bound: Bound): string =>
    bound == null ? '' : formatValue(bound);
  const [text, setText] = useState(() => formatBound(value));
  const parseOptionalText = (input: string): ParsedNumber =>
    input.trim() === '' ? {} : parseText(input);
  const parsed = parseOptionalText(text);
  // Another control can set the value, as a chassis code sets the years.
  if (
    !Number.isNaN(value) &&
    parsed.value !== (value ?? undefined) &&
    text !== formatBound(value)
  ) {
    setText(formatBound(value));
  }
  return {
    value: text,
    error: parsed.error,
    onChangeText: nextText => {
      const next = parseOptionalText(nextText);
      setText(nextText);
      onChange(next.error ? NaN : next.value);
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
