import type { IconGlyph } from './Icon';

/** One choice of a segmented control, a select field or an option sheet. */
export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconGlyph;
};

/** Converts a table of labels to options, in the table's order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}
