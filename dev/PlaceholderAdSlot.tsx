import type { ReactElement } from 'react';

import { AdCard } from '../src/components/ads/AdCard';
import { useShowToast } from '../src/components/ui/Toast';

export function PlaceholderAdSlot(): ReactElement {
  const showToast = useShowToast();
  return (
    <AdCard
      headline="Corner balancing this weekend"
      actionLabel="Book"
      onAction={() => showToast({ message: 'This ad is a placeholder.' })}
    />
  );
}
