import {
  type CountryCode,
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parseDigits,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

/** `digits` is a national number, or an unfinished international one with its plus sign. */
export type PhoneInput = { country: CountryCode; digits: string };

const DEFAULT_COUNTRY = 'US';
const DIAL_CHARACTER_PATTERN = /[\p{Nd}+]/u;

/** A valid international number selects its own country. */
export function parsePhoneInput(
  text: string,
  country: CountryCode,
): PhoneInput {
  const digits = parseIncompletePhoneNumber(text);
  const number = digits.startsWith('+')
    ? parsePhoneNumberFromString(digits)
    : undefined;
  return number?.country && number.isValid()
    ? { country: number.country, digits: parseDigits(number.formatNational()) }
    : { country, digits };
}

export function createPhoneInput(
  e164Number: string | null,
  deviceCountry: string,
): PhoneInput {
  return parsePhoneInput(
    e164Number ?? '',
    isSupportedCountry(deviceCountry) ? deviceCountry : DEFAULT_COUNTRY,
  );
}

/** Null when the number has an impossible length. The server checks the rest. */
export function convertToE164({ country, digits }: PhoneInput): string | null {
  const number = parsePhoneNumberFromString(digits, country);
  return number?.isPossible() ? number.number : null;
}

/** The mask follows the text, since number lengths vary within many countries. */
export function createPhoneMask(
  text: string,
  country: CountryCode,
): (string | RegExp)[] {
  return Array.from(formatIncompletePhoneNumber(text, country), character =>
    DIAL_CHARACTER_PATTERN.test(character) ? DIAL_CHARACTER_PATTERN : character,
  );
}

/** Uses no-break spaces, so that the number stays on one line. */
export function formatPhoneNumber(e164Number: string): string {
  return formatIncompletePhoneNumber(e164Number).replaceAll(' ', '\u00A0');
}
