import type { Schemas } from '../../src/services/api/types';
import { buildListing } from './listings';

export function buildMyListing(
  overrides: Partial<Schemas['MyListing']> = {},
): Schemas['MyListing'] {
  return { ...buildListing(), messageCount: 0, buyerName: null, ...overrides };
}

export function buildMyListingPage(
  items: Schemas['MyListing'][],
  overrides: Partial<Schemas['MyListingPage']> = {},
): Schemas['MyListingPage'] {
  return {
    items,
    nextCursor: null,
    counts: { active: items.length, sold: 0, hidden: 0 },
    totalCount: items.length,
    ...overrides,
  };
}

/** A purchase that is verified and applied. */
export function buildPurchase(
  overrides: Partial<Schemas['FeaturePurchaseDetail']> = {},
): Schemas['FeaturePurchaseDetail'] {
  return {
    id: 'purchase-1',
    listingId: 'listing-1',
    productId: 'featured_7_days',
    days: 7,
    status: 'verified',
    isCredit: false,
    featuredUntil: '2099-01-17T12:00:00Z',
    createdAt: '2027-01-10T10:00:00Z',
    ...overrides,
  };
}
