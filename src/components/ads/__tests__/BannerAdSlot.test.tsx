import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import { listRequestBodies, server } from '../../../../test/fakeServer';
import { advanceTimers, pressControl } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/render';
import { accountsApi } from '../../../services/api/accountsApi';
import type { Schemas } from '../../../services/api/types';
import { BannerAdSlot } from '../BannerAdSlot';

function buildBanner(name: string): Schemas['BannerDetail'] {
  return {
    id: name,
    headline: `Offer on ${name}`,
    actionLabel: 'Book',
    url: `https://shop.example/${name}`,
    imageUrl: null,
  };
}

async function renderSlots(
  slotCount: number,
  banners: Schemas['BannerDetail'][],
  status = 200,
) {
  server.onGet('/banners').reply(status, { items: banners });
  await renderWithProviders(
    <>
      {Array.from({ length: slotCount }, (_, index) => (
        <BannerAdSlot key={index} slotIndex={index} />
      ))}
    </>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
}

it('labels a banner as an ad', async () => {
  await renderSlots(1, [buildBanner('tires')]);

  expect(screen.getByText('Ad')).toBeOnTheScreen();
});

it('rotates the banners through the slots', async () => {
  await renderSlots(3, [buildBanner('tires'), buildBanner('paint')]);

  const headlines = screen.getAllByText(/^Offer/).map(text => text.children[0]);
  expect(headlines).toEqual([
    'Offer on tires',
    'Offer on paint',
    'Offer on tires',
  ]);
});

it('opens the link of the banner', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSlots(1, [buildBanner('tires')]);

  fireEvent.press(screen.getByRole('button', { name: 'Book' }));

  expect(openUrl).toHaveBeenCalledWith('https://shop.example/tires');
});

it('says when the link cannot open', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No app'));
  await renderSlots(1, [buildBanner('tires')]);

  fireEvent.press(screen.getByRole('button', { name: 'Book' }));

  expect(
    await screen.findByText('We couldn’t open that link.'),
  ).toBeOnTheScreen();
});

it.each([200, 500])(
  'renders nothing after a %d without banners',
  async status => {
    await renderSlots(1, [], status);

    expect(screen.queryByTestId('ad-card')).toBeNull();
  },
);

it('reports the banner', async () => {
  server.onGet('/banners').reply(200, { items: [buildBanner('tires')] });
  server.onPost('/reports').reply(204, '');
  const { store } = await renderWithProviders(<BannerAdSlot slotIndex={0} />, {
    user: buildCurrentUser(),
  });
  await act(() => store.dispatch(accountsApi.endpoints.getMe.initiate()));
  await advanceTimers();

  await pressControl('Report this ad');
  await pressControl('Misleading', 'radio');
  await pressControl('Send report');

  expect(listRequestBodies('post', '/reports')).toMatchObject([
    { targetType: 'ad', targetId: 'tires' },
  ]);
});
