import type { Schemas } from '../../src/services/api/types';
import { buildPublicUser } from './accounts';
import { buildListing } from './listings';

const CREATED_AT = '2026-03-01T12:00:00Z';

export function buildReview(
  overrides: Partial<Schemas['ReviewDetail']> = {},
): Schemas['ReviewDetail'] {
  const { id, title } = buildListing();
  return {
    id: 'review-1',
    listingId: id,
    listingTitle: title,
    authorId: 'author-1',
    author: buildPublicUser({ id: 'author-1', displayName: 'Dani R.' }),
    stars: 5,
    text: 'Straight, and better than in the photos.',
    isByBuyer: false,
    status: 'visible',
    hideReason: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReviewPage(
  items: Schemas['ReviewDetail'][],
  overrides: Partial<Schemas['ListingReviewPage']> = {},
): Schemas['ListingReviewPage'] {
  return {
    items,
    nextCursor: null,
    ratingSum: items.reduce((sum, review) => sum + review.stars, 0),
    ratingCount: items.length,
    ownReview: null,
    ...overrides,
  };
}

export function buildSeller(
  overrides: Partial<Schemas['SellerProfile']> = {},
): Schemas['SellerProfile'] {
  return {
    ...buildPublicUser({ id: 'seller-1', displayName: 'Marco Reyes' }),
    activeCount: 1,
    soldCount: 23,
    ratingSum: 9,
    ratingCount: 2,
    isSuspended: false,
    ...overrides,
  };
}

export function buildTarget(
  overrides: Partial<Schemas['ModerationTarget']> = {},
): Schemas['ModerationTarget'] {
  return {
    type: 'listing',
    id: 'listing-9',
    state: 'public',
    title: 'Brand new turbo',
    text: 'Wire a deposit first.',
    thumbnailUrl: null,
    listingId: 'listing-9',
    owner: buildPublicUser({ id: 'seller-9', displayName: 'Rex' }),
    isOwnerSuspended: false,
    ...overrides,
  };
}

export function buildQueueItem(
  target = buildTarget(),
): Schemas['ModerationQueueItem'] {
  return {
    id: target.id,
    target,
    reportCount: 3,
    reasons: ['scam'],
    latestReports: [
      {
        id: 'report-1',
        reporter: buildPublicUser(),
        reason: 'scam',
        note: 'Asked me to pay before viewing.',
        quotedMessages: ['Pay first'],
        createdAt: CREATED_AT,
      },
    ],
    lastReportedAt: CREATED_AT,
  };
}

export function buildHistoryItem(
  overrides: Partial<Schemas['ModerationHistoryItem']> = {},
): Schemas['ModerationHistoryItem'] {
  return {
    id: 'action-1',
    type: 'hide',
    reason: 'May be stolen',
    isInEffect: true,
    moderatorName: 'Sam Okafor',
    target: buildTarget({ state: 'restricted' }),
    createdAt: CREATED_AT,
    ...overrides,
  };
}
