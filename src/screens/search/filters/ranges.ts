export type Bound = number | null | undefined;

export function isRangeReversed(min: Bound, max: Bound): boolean {
  return min != null && max != null && min > max;
}

/** "1995–1999", "From 1995", "Up to 1999", or undefined without a bound. */
export function formatRange(
  min: Bound,
  max: Bound,
  formatBound: (bound: number) => string,
): string | undefined {
  if (min == null) {
    return max == null ? undefined : `Up to ${formatBound(max)}`;
  }
  if (max == null) {
    return `From ${formatBound(min)}`;
  }
  return min === max
    ? formatBound(min)
    : `${formatBound(min)}–${formatBound(max)}`;
}
