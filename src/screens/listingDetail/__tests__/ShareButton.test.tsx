import { fireEvent, screen } from '@testing-library/react-native';

import { buildListing } from '../../../../test/factories/listings';
import { createFakePlatform } from '../../../../test/fakePlatform';
import { server } from '../../../../test/fakeServer';
import { renderScreen } from '../../../../test/render';
import type { Schemas } from '../../../services/api/types';

async function renderListing(
  status: Schemas['ListingStatus'],
  platform = createFakePlatform(),
) {
  server
    .onGet('/listings/hardtop')
    .reply(200, buildListing({ id: 'hardtop', title: 'Hardtop', status }));
  await renderScreen('ListingDetail', { listingId: 'hardtop' }, { platform });
  await screen.findByText('Hardtop');
  return platform;
}

it('shares the link of the public page', async () => {
  const { share } = await renderListing('active');

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(share).toHaveBeenCalledWith({
    title: 'Hardtop',
    url: 'https://boltyard.example/public/listings/hardtop',
  });
});

it('says when the share sheet fails', async () => {
  const share = jest.fn().mockRejectedValue(new Error('not_available'));
  await renderListing('active', createFakePlatform({ share }));

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(
    await screen.findByText('We couldn’t share this listing.'),
  ).toBeOnTheScreen();
});

it.each(['sold', 'hidden'] as const)(
  'is absent from a %s listing',
  async status => {
    await renderListing(status);

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  },
);
