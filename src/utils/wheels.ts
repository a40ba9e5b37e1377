import { LIMITS } from '../constants/limits';
import { normalizeNumberText } from './numberInput';

/** "+22", "-10", "ET35" or "35 mm". */
const OFFSET_PATTERN = /^(?:et)?([+-]?\d{1,4})(?:mm)?$/i;

export const OFFSET_ERROR = `Enter ${LIMITS.wheelOffset.minimum} to +${LIMITS.wheelOffset.maximum} mm`;

/** Null for text that is not a possible offset. */
export function parseOffset(text: string): number | null {
  const compactText = normalizeNumberText(text)
    .replace(/\s/g, '')
    .replace(/[−–]/, '-');
  const offset = Number(OFFSET_PATTERN.exec(compactText)?.[1]);
  const { minimum, maximum } = LIMITS.wheelOffset;
  return offset >= minimum && offset <= maximum ? offset : null;
}

export function formatOffset(offset: number): string {
  return offset < 0 ? String(offset) : `+${offset}`;
}

export function formatBoltPattern(pattern: string): string {
  return pattern.replace('x', '×');
}

export function formatInches(inches: number): string {
  return `${inches}"`;
}

/** "18×9.5", or the one dimension that is known. */
export function formatWheelSize(
  diameter: number | null | undefined,
  width: number | null | undefined,
): string | null {
  if (diameter) {
    return width ? `${diameter}×${width}` : formatInches(diameter);
  }
  return width ? `${formatInches(width)} wide` : null;
}
