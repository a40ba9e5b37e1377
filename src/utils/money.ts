const formatters = new Map<string, Intl.NumberFormat>();

/** Constructing an Intl.NumberFormat is slow in Hermes, and every card shows a price. */
function getFormatter(
  currency: string,
  hidesFraction: boolean,
): Intl.NumberFormat {
  const key = `${currency}:${hidesFraction}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    const digits = hidesFraction
      ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
      : {};
    formatter = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      ...digits,
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

/** The number of decimal places of a currency: 2 for USD, 0 for JPY. */
export function getCurrencyExponent(currency: string): number {
  return (
    getFormatter(currency, false).resolvedOptions().maximumFractionDigits ?? 2
  );
}

/** Formats an amount in minor units, without the decimals of a whole amount. */
export function formatMoney(minorUnits: number, currency: string): string {
  const amount = minorUnits / 10 ** getCurrencyExponent(currency);
  return getFormatter(currency, Number.isInteger(amount)).format(amount);
}
