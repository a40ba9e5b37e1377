import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import { location } from '../location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = jest.mocked(Geolocation).getCurrentPosition;

it('returns a position without high accuracy, which approximate location cannot give', async () => {
  getCurrentPosition.mockImplementation((onSuccess, _onError, options) => {
    if (!options?.enableHighAccuracy) {
      onSuccess({
        coords: { latitude: 33.8, longitude: -118.3 },
      } as GeolocationResponse);
    }
  });

  expect(await location.getPosition()).toEqual({ lat: 33.8, lng: -118.3 });
});

it('rejects when the phone finds no position', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code: 3, message: 'Timed out' } as GeolocationError),
  );

  await expect(location.getPosition()).rejects.toThrow('code 3: Timed out');
});
