import { searchCountries } from '../countries';
import {
  convertToE164,
  createPhoneInput,
  parsePhoneInput,
} from '../phoneNumbers';

it.each([
  ['(213) 555-0142', 'US', '+12135550142'],
  ['1 213 555 0142', 'US', '+12135550142'],
  ['\u202A+1 (213) 555‑0142\u202C', 'DE', '+12135550142'],
  ['+49 0151 23456789', 'US', '+4915123456789'],
  ['+44 (0)7400 123456', 'US', '+447400123456'],
  ['0044 7400 123456', 'DE', '+447400123456'],
  ['０９０－１２３４－５６７８', 'JP', '+819012345678'],
  ['+54 9 11 2345 6789', 'US', '+5491123456789'],
  ['213 555', 'US', null],
] as const)('converts %s typed in %s to %s', (text, country, expected) => {
  expect(convertToE164(parsePhoneInput(text, country))).toBe(expected);
});

it('selects the country of an international number', () => {
  expect(parsePhoneInput('+81 90 1234 5678', 'US').country).toBe('JP');
});

it('falls back to a supported country when the device region has no calling code', () => {
  expect(createPhoneInput(null, '419').country).toBe('US');
});

it.each([
  ['germ', 'DE'],
  ['Deutschland', 'DE'],
  ['UK', 'GB'],
  ['us', 'US'],
  ['+81', 'JP'],
  ['日本', 'JP'],
  ['méxico ', 'MX'],
])('lists the best match for %s first', (query, expected) => {
  expect(searchCountries(query)[0]?.code).toBe(expected);
});
