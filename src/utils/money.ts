import { CURRENCY_EXPONENTS } from '../constants/currencies';

const formatters = new Map<string, Intl.NumberFormat>();

/** Constructing an Intl.NumberFormat is slow in Hermes, and every card shows a price. */
function getFormatter(currency: string, digitCount: number): Intl.NumberFormat {
  const key = `${currency}:${digitCount}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

/** The number of decimal places of a currency: 2 for USD, 0 for JPY. */
export function getCurrencyExponent(currency: string): number {
  return CURRENCY_EXPONENTS[currency] ?? 2;
}

/** Formats an amount in minor units, without the decimals of a whole amount. */
export function formatMoney(minorUnits: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  const amount = minorUnits / 10 ** exponent;
  const digitCount = Number.isInteger(amount) ? 0 : exponent;
  return getFormatter(currency, digitCount).format(amount);
}
