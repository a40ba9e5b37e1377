import type { ReactElement } from 'react';

import { usePlatform } from '../../platform/PlatformContext';

const CARDS_PER_AD = 8;

export type FeedAdProps = {
  /** The index of the preceding card in the whole feed, not in its page. */
  cardIndex: number;
};

export function FeedAd({ cardIndex }: FeedAdProps): ReactElement | null {
  const { AdSlot } = usePlatform();
  const isLastOfGroup = (cardIndex + 1) % CARDS_PER_AD === 0;
  return isLastOfGroup ? (
    <AdSlot slotIndex={Math.floor(cardIndex / CARDS_PER_AD)} />
  ) : null;
}
