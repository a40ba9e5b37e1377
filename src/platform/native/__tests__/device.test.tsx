import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getCurrencies } from 'react-native-localize';

import { CachedImage } from '../CachedImage';
import { readLocale } from '../locale';
import { network } from '../network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>(
    '@react-native-community/netinfo/jest/netinfo-mock',
  ),
);
jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  getCurrencies: jest.fn(() => ['EUR', 'USD']),
  getNumberFormatSettings: () => ({ decimalSeparator: ',' }),
}));
jest.mock('@d11/react-native-fast-image', () => 'FastImage');

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('reads the country, first currency and decimal separator', () => {
  expect(readLocale()).toEqual({
    countryCode: 'DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
  });
});

it('uses USD for a region without a currency', () => {
  jest.mocked(getCurrencies).mockReturnValueOnce([]);

  expect(readLocale().currencyCode).toBe('USD');
});

it('CachedImage sends its headers', () => {
  const source = {
    uri: 'https://boltyard.example/photo.jpg',
    headers: { Authorization: 'Bearer token' },
  };

  render(<CachedImage {...source} onLoad={jest.fn()} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('source', { ...source, cache: 'immutable' });
});

it.each([
  ['load', 'onLoad'],
  ['error', 'onError'],
] as const)('CachedImage reports a %s event', (eventName, handlerName) => {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  render(
    <CachedImage uri="https://boltyard.example/photo.jpg" {...handlers} />,
  );

  fireEvent(screen.root, eventName);

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});
