import type { ReactElement } from 'react';

import { Text } from '../ui/Text';

export type FieldCounterProps = { count: number; maxCount: number };

export function FieldCounter({
  count,
  maxCount,
}: FieldCounterProps): ReactElement {
  return (
    <Text
      variant="specification"
      color={count > maxCount ? 'danger' : 'secondary'}
    >
      {count} / {maxCount}
    </Text>
  );
}
