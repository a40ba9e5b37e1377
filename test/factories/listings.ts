import type { Schemas } from '../../src/services/api/types';

export function buildImage(id = 'image-1'): Schemas['ImageDetail'] {
  return {
    id,
    url: `https://boltyard.example/images/${id}/large.jpg`,
    thumbnailUrl: `https://boltyard.example/images/${id}/thumbnail.jpg`,
    width: 1200,
    height: 1200,
  };
}

export function buildListing(
  overrides: Partial<Schemas['ListingDetail']> = {},
): Schemas['ListingDetail'] {
  const image = buildImage();
  const sellerId = overrides.sellerId ?? 'seller-1';
  return {
    id: 'listing-1',
    title: 'Street coilovers for S13',
    category: 'aftermarket',
    priceType: 'fixed',
    priceCents: 68_000,
    currency: 'USD',
    placeName: 'Gardena, CA',
    lat: 33.89,
    lng: -118.31,
    status: 'active',
    isFeatured: false,
    isReserved: false,
    isBusinessSeller: false,
    createdAt: '2027-01-10T10:00:00Z',
    thumbnailUrl: image.thumbnailUrl,
    coverUrl: image.url,
    description: 'Two seasons of street use, no leaks.',
    tags: ['coilovers', 's13'],
    wheelQuantity: null,
    partNumber: null,
    willShip: false,
    isUniversal: false,
    fitments: [],
    publicDonor: null,
    youtubeVideoId: null,
    images: [image],
    sellerId,
    seller: {
      id: sellerId,
      displayName: 'Dani Reyes',
      avatarUrl: null,
      isBusiness: false,
      businessName: null,
      businessType: null,
      createdAt: '2025-06-01T12:00:00Z',
    },
    featuredUntil: null,
    viewCount: 0,
    ratingSum: 0,
    ratingCount: 0,
    socialShareStatus: 'sent',
    updatedAt: '2027-01-10T10:00:00Z',
    ...overrides,
  };
}

/** Titled "Listing 0", "Listing 1" and so on, from `firstIndex`. */
export function buildListings(count: number, firstIndex = 0) {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    return buildListing({ id: `listing-${index}`, title: `Listing ${index}` });
  });
}
