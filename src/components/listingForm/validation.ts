import { LIMITS } from '../../constants/limits';
import { parseWholeNumber } from '../../utils/numberInput';
import { parsePrice, type PriceFormat } from '../../utils/priceInput';
import { countCharacters, formatNumber } from '../../utils/text';
import { OFFSET_ERROR, parseOffset } from '../../utils/wheels';
import { parseVideoId } from '../../utils/youtubeLink';

// Each validator returns the message to show at its field, or undefined for a valid value.

export function validateTitle(title: string): string | undefined {
  const { minLength, maxLength } = LIMITS.title;
  // The server collapses spaces before it counts.
  const length = countCharacters(title.trim().replace(/\s+/g, ' '));
  return length < minLength || length > maxLength
    ? `Enter a title of ${minLength} to ${maxLength} characters`
    : undefined;
}

export function validateDescription(description: string): string | undefined {
  const { maxLength } = LIMITS.description;
  return countCharacters(description.trim()) > maxLength
    ? `Use at most ${formatNumber(maxLength)} characters`
    : undefined;
}

export function validateOffset(text: string): string | undefined {
  return text.trim() !== '' && parseOffset(text) === null
    ? OFFSET_ERROR
    : undefined;
}

export function validateQuantity(text: string): string | undefined {
  const { minimum, maximum } = LIMITS.wheelQuantity;
  const quantity = text.trim() === '' ? minimum : parseWholeNumber(text);
  return quantity === null || quantity < minimum || quantity > maximum
    ? `Enter ${minimum} to ${maximum}`
    : undefined;
}

export function validateMileage(text: string): string | undefined {
  const { minimum, maximum } = LIMITS.vehicleMileage;
  const mileage = text.trim() === '' ? minimum : parseWholeNumber(text);
  return mileage === null || mileage > maximum
    ? `Enter a whole number from ${minimum} to ${formatNumber(maximum)}`
    : undefined;
}

export function validatePrice(
  text: string,
  format: PriceFormat,
): string | undefined {
  const { minorUnits, error } = parsePrice(text, format);
  return text.trim() === '' || minorUnits === 0
    ? 'Enter a price above zero, or choose Free'
    : error;
}

export function validateYoutubeUrl(link: string): string | undefined {
  return link.trim() !== '' && parseVideoId(link) === null
    ? 'Not a valid YouTube link'
    : undefined;
}
