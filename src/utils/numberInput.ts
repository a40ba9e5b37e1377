/** 142000, or groups with one separator throughout: 142,000, 142.000, 142 000, 1,42,000. */
const WHOLE_NUMBER_PATTERN =
  /^(?:\d+|[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3})$/;
/** In both Arabic digit blocks, the last four bits of a code point are the digit's value. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** Converts full-width and Arabic digits, separators and no-break spaces to ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .trim();
}

/** Null for any text that is not a non-negative whole number. */
export function parseWholeNumber(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  return WHOLE_NUMBER_PATTERN.test(normalizedText)
    ? Number(normalizedText.replace(/\D/g, ''))
    : null;
}
