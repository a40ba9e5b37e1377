import fc from 'fast-check';

import { parseWholeNumber } from '../numberInput';
import { formatPriceInput, parsePrice } from '../priceInput';

describe('parsePrice', () => {
  it.each([
    ['1.250,50', 'EUR', ',', 125_050],
    ['1.250,50', 'EUR', '.', 125_050],
    ['12,5', 'EUR', '.', 1250],
    ['12.5', 'EUR', ',', 1250],
    ['1.250', 'EUR', ',', 125_000],
    ['1 250,50 €', 'EUR', ',', 125_050],
    ['120,-', 'EUR', ',', 12_000],
    ['$1,200', 'USD', '.', 120_000],
    ['.5', 'USD', '.', 50],
    ['19.99 usd', 'USD', '.', 1999],
    ['85000', 'JPY', '.', 85_000],
    ['85.000', 'JPY', '.', 85_000],
    ['８５，０００円', 'JPY', '.', 85_000],
    ['1.250', 'KWD', '.', 1250],
  ])(
    'reads %s in %s with the decimal separator %s as %i',
    (text, currency, decimalSeparator, minorUnits) => {
      expect(parsePrice(text, { currency, decimalSeparator })).toEqual({
        minorUnits,
      });
    },
  );

  it.each([
    ['1.200', 'USD', /two ways/],
    ['€50', 'USD', /amount in USD/],
    ['-5', 'USD', /amount in USD/],
    ['1.2k', 'USD', /amount in USD/],
    ['1,2,3', 'USD', /amount in USD/],
    ['0,500', 'USD', /amount in USD/],
    ['12.5', 'JPY', /amount in JPY/],
    ['1000000.01', 'USD', /highest price is \$1,000,000/],
  ])('refuses %s in %s', (text, currency, message) => {
    const { error } = parsePrice(text, { currency, decimalSeparator: '.' });

    expect(error).toMatch(message);
  });

  it('reads every formatted price back unchanged', () => {
    const formats = fc.record({
      currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
      decimalSeparator: fc.constantFrom('.', ',', '٫'),
    });
    const amounts = fc.integer({ min: 0, max: 100_000_000 });

    fc.assert(
      fc.property(amounts, formats, (minorUnits, format) => {
        const text = formatPriceInput(minorUnits, format);
        expect(parsePrice(text, format)).toEqual({ minorUnits });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

it.each([
  ['142,000', 142_000],
  ['142.000', 142_000],
  [' 142\u00a0000 ', 142_000],
  ['1,42,000', 142_000],
  ['１４２０００', 142_000],
  ['١٩٩٥', 1995],
  ['142.5', null],
  ['-1', null],
  ['', null],
])('parseWholeNumber reads "%s" as %s', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});
