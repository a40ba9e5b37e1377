import {
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
} from 'react-native-localize';

import type { Locale } from '../types';

export function readLocale(): Locale {
  return {
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0] ?? 'USD',
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
  };
}
