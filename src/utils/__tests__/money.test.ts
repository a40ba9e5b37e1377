import { getCurrencyExponent } from '../money';

it.each([
  ['USD', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['HUF', 0],
  ['IDR', 0],
  ['RSD', 2],
])('%s has %d decimal places on every system', (currency, expected) => {
  expect(getCurrencyExponent(currency)).toBe(expected);
});
