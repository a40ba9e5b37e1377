/** The server's input limits, under their JSON Schema keywords. A test compares them with server/openapi.json. */
export const LIMITS = {
  placeQuery: { maxLength: 100 },
  searchQuery: { maxLength: 100 },
  minYear: { minimum: 1900, maximum: 2100 },
  imageIds: { minItems: 1, maxItems: 10 },
  title: { minLength: 5, maxLength: 80 },
  vehicleYear: { minimum: 1900 },
  vehicleMake: { maxLength: 40 },
  vehicleModel: { maxLength: 40 },
  vehicleMileage: { minimum: 0, maximum: 2_000_000 },
  wheelOffset: { minimum: -150, maximum: 150 },
  wheelQuantity: { minimum: 1, maximum: 20 },
  boltPatterns: { maxItems: 2, items: { maxLength: 20 } },
  brand: { maxLength: 40 },
  partNumber: { maxLength: 40 },
  fitments: { maxItems: 20 },
  priceCents: { maximum: 100_000_000 },
  description: { maxLength: 5000 },
  tags: { maxItems: 10, items: { minLength: 2, maxLength: 24 } },
  youtubeUrl: { maxLength: 500 },
  reviewText: { minLength: 10, maxLength: 1000 },
  reportNote: { maxLength: 500 },
} as const;

export const MAX_MESSAGE_LENGTH = 2000;
