import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../../../scripts/environment';
import type { paths } from '../../../src/services/api/schema';
import type { TestUser } from './users';

type ListingFields =
  paths['/listings']['post']['requestBody']['content']['application/json'];

const PHOTO_DIRECTORY = path.join(SERVER_DIRECTORY, 'dev', 'seed', 'photos');

export const PHOTO_PATHS: [string, string] = [
  path.join(PHOTO_DIRECTORY, 'aluminium-radiator-1.jpg'),
  path.join(PHOTO_DIRECTORY, 'aluminium-radiator-2.jpg'),
];

export async function uploadPhoto(user: TestUser, photoPath = PHOTO_PATHS[0]) {
  const form = new FormData();
  form.set('file', new File([readFileSync(photoPath)], 'photo.jpg'));
  const { data } = await user.api.POST('/images', {
    body: { file: photoPath },
    bodySerializer: () => form,
  });
  return data!;
}

/** Posts a part with one photo at the preview's default position. */
export async function createListing(
  seller: TestUser,
  fields: Partial<ListingFields> = {},
) {
  const imageIds = fields.imageIds ?? [(await uploadPhoto(seller)).id];
  const { data } = await seller.api.POST('/listings', {
    body: {
      title: 'Aluminium radiator for Miata NA',
      description: 'Two-row core, pressure tested, no leaks.',
      category: 'aftermarket',
      priceType: 'fixed',
      priceCents: 18_000,
      currency: 'USD',
      lat: 33.84,
      lng: -118.34,
      placeName: 'Torrance, CA',
      imageIds,
      ...fields,
    },
  });
  return data!;
}
