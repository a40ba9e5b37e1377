import { getCountryData, getEmojiFlag } from 'countries-list';
import {
  type CountryCode,
  getCountries,
  getCountryCallingCode,
} from 'libphonenumber-js/min';

export type Country = {
  code: CountryCode;
  name: string;
  nativeName: string;
  flag: string;
  callingCode: string;
};

/** Names come from bundled data, since Hermes has no Intl.DisplayNames. */
export function getCountry(code: CountryCode): Country {
  const { name, native } = getCountryData(code);
  return {
    code,
    name,
    nativeName: native,
    flag: getEmojiFlag(code),
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .trim()
    .toLowerCase();
}

function getInitialism(name: string): string {
  return name.replace(/[^A-Z]/g, '').toLowerCase();
}

/** A lower rank is listed earlier; null is no match. */
function rankCountry(
  { code, name, nativeName, callingCode }: Country,
  query: string,
): number | null {
  const names = [name, nativeName].map(normalizeName);
  if (
    [
      code.toLowerCase(),
      getInitialism(name),
      callingCode,
      callingCode.slice(1),
    ].includes(query)
  ) {
    return 0;
  }
  if ([...names, callingCode].some(text => text.startsWith(query))) {
    return 1;
  }
  return names.some(text => text.includes(query)) ? 2 : null;
}

/** Matches English and native names, codes, initials ("UK") and calling codes. */
export function searchCountries(text: string): Country[] {
  const query = normalizeName(text);
  return getCountries()
    .map(getCountry)
    .flatMap(country => {
      const rank = rankCountry(country, query);
      return rank === null
        ? []
        : [{ country, rank, sortKey: normalizeName(country.name) }];
    })
    .sort((a, b) => a.rank - b.rank || (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ country }) => country);
}
