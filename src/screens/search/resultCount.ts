import type { Schemas } from '../../services/api/types';
import { formatCount, formatNumber } from '../../utils/text';

/** "1 result", "14 results", "1,000+ results". */
export function formatResultCount({
  count,
  isCapped,
}: Pick<Schemas['SearchCount'], 'count' | 'isCapped'>): string {
  return isCapped
    ? `${formatNumber(count)}+ results`
    : formatCount(count, 'result');
}
