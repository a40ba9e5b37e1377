import { LIMITS } from '../../constants/limits';
import { parseWholeNumber } from '../../utils/numberInput';

// Each validator returns the message to show at its field, or undefined for a valid value.

export function validateYear(text: string): string | undefined {
  const { minimum } = LIMITS.vehicleYear;
  const maximum = new Date().getUTCFullYear() + 1;
  const year = parseWholeNumber(text);
  return year === null || year < minimum || year > maximum
    ? `Enter a year from ${minimum} to ${maximum}`
    : undefined;
}

export function validateMake(make: string): string | undefined {
  return make.trim() ? undefined : 'Enter the make';
}

export function validateModel(model: string): string | undefined {
  return model.trim() ? undefined : 'Enter the model';
}
