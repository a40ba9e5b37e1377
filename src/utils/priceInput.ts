import { CURRENCIES } from '../constants/currencies';
import { LIMITS } from '../constants/limits';
import { formatMoney, getCurrencyExponent } from './money';
import { normalizeNumberText, parseWholeNumber } from './numberInput';

export type PriceFormat = { currency: string; decimalSeparator: string };

/** `error` is user text. */
export type ParsedPrice =
  | { minorUnits: number; error?: undefined }
  | { minorUnits?: undefined; error: string };

/** Captures the whole part, the last separator and the digits after it. */
const FRACTION_PATTERN = /^(.*)([.,])(\d*)$/;
/** "120,-" is a whole amount in much of Europe. */
const DASH_FRACTION_PATTERN = /[.,][-–]$/;
const GROUP_LENGTH = 3;

/** The symbol of another currency stays, and so makes the price invalid. */
function removeCurrencyMarks(text: string, currency: string): string {
  const marks = [currency, ...(CURRENCIES[currency]?.symbols ?? [])];
  return marks
    .reduce(
      (remainder, mark) => remainder.replace(mark.toUpperCase(), ''),
      text.toUpperCase(),
    )
    .trim()
    .replace(DASH_FRACTION_PATTERN, '');
}

function parseMinorUnits(
  text: string,
  { currency, decimalSeparator }: PriceFormat,
): number | 'ambiguous' | null {
  const exponent = getCurrencyExponent(currency);
  const wholeAmount = parseWholeNumber(text);
  const [, wholePart = '', separator, fraction = ''] =
    FRACTION_PATTERN.exec(text) ?? [];
  const hasFraction =
    separator !== undefined &&
    !wholePart.includes(separator) &&
    (wholeAmount === null || (separator === decimalSeparator && exponent > 0));
  if (!hasFraction) {
    return wholeAmount === null ? null : wholeAmount * 10 ** exponent;
  }
  if (fraction.length > exponent) {
    return wholeAmount !== null && fraction.length === GROUP_LENGTH
      ? 'ambiguous'
      : null;
  }
  const units = wholePart === '' && fraction ? 0 : parseWholeNumber(wholePart);
  return units === null
    ? null
    : units * 10 ** exponent + Number(fraction.padEnd(exponent, '0'));
}

/**
 * Reads a price from zero to the highest that can be listed. Either separator
 * can start the decimals; before three digits, the locale's own is ambiguous.
 */
export function parsePrice(text: string, format: PriceFormat): ParsedPrice {
  const { currency } = format;
  const amountText = removeCurrencyMarks(normalizeNumberText(text), currency);
  const minorUnits = parseMinorUnits(amountText, {
    currency,
    decimalSeparator: normalizeNumberText(format.decimalSeparator),
  });
  if (minorUnits === 'ambiguous') {
    const digits = amountText.replace(/\D/g, '');
    return {
      error: `“${amountText}” can be read two ways. Type ${digits}, or use two decimals.`,
    };
  }
  if (minorUnits === null) {
    return { error: `Enter an amount in ${currency}, such as 1250` };
  }
  if (minorUnits > LIMITS.priceCents.maximum) {
    return {
      error: `The highest price is ${formatMoney(LIMITS.priceCents.maximum, currency)}`,
    };
  }
  return { minorUnits };
}

/** The text of a price field, which parsePrice reads back as the same amount. */
export function formatPriceInput(
  minorUnits: number,
  { currency, decimalSeparator }: PriceFormat,
): string {
  const exponent = getCurrencyExponent(currency);
  const amount = minorUnits / 10 ** exponent;
  return Number.isInteger(amount)
    ? String(amount)
    : amount.toFixed(exponent).replace('.', decimalSeparator);
}
