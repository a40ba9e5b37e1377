import type { Schemas } from '../../services/api/types';

export type Rating = Pick<
  Schemas['ListingDetail'],
  'ratingSum' | 'ratingCount'
>;

export const STAR_VALUES = [1, 2, 3, 4, 5];

/** "4.5", "5.0". `ratingCount` must be positive. */
export function formatAverage({ ratingSum, ratingCount }: Rating): string {
  return (ratingSum / ratingCount).toLocaleString(undefined, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}
