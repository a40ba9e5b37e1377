import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../../test/factories/accounts';
import {
  buildSavedVehicle,
  mockS14Suggestion,
  mockSavedVehicles,
  S14_LABEL,
} from '../../../../test/factories/vehicles';
import {
  buildErrorBody,
  listRequestBodies,
  server,
} from '../../../../test/fakeServer';
import {
  advanceTimers,
  enterText,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';

const VIN = '1HGCM82633A004352';
const NISSAN = buildSavedVehicle();
const MAZDA = buildSavedVehicle({
  id: 'vehicle-2',
  make: 'Mazda',
  model: 'RX-7',
  isSelected: false,
});

async function renderGarage(...vehicles: (typeof NISSAN)[]) {
  mockSavedVehicles(...vehicles);
  await renderScreen('Garage', undefined, { user: buildCurrentUser() });
  await advanceTimers();
}

async function openAddSheet() {
  await renderGarage();
  await pressControl('Add a car');
}

async function decodeVin() {
  await openAddSheet();
  await pressControl('Fill in from a VIN');
  await enterText('VIN', VIN);
  await pressControl('Fill in');
}

it('asks a guest to sign up', async () => {
  await renderScreen('Garage', undefined);

  expect(screen.getByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
});

it('saves the model and year chosen from a chassis code', async () => {
  mockS14Suggestion();
  server.onPost('/me/vehicles').reply(201, { items: [NISSAN] });
  await openAddSheet();

  await enterText('Make', 's14');
  await advanceTimers();
  await pressControl(S14_LABEL);
  await pressControl('1995');
  await pressControl('Save car');

  expect(listRequestBodies('post', '/me/vehicles')).toEqual([
    { year: 1995, make: 'Nissan', model: '240SX' },
  ]);
  expect(
    screen.getByRole('radio', { name: '1995 Nissan 240SX' }),
  ).toBeChecked();
});

it('saves a decoded vehicle without its VIN', async () => {
  const accord = { year: 2003, make: 'Honda', model: 'Accord' };
  server.onPost('/vehicles/vin-decoding').reply(200, accord);
  await decodeVin();

  await pressControl('Save car');

  expect(listRequestBodies('post', '/me/vehicles')).toEqual([accord]);
});

it('clears the model when a VIN gives only another make', async () => {
  server
    .onPost('/vehicles/vin-decoding')
    .reply(200, { year: null, make: 'Porsche', model: null });
  await openAddSheet();
  await enterText('Make', 'Nissan');
  await enterText('Model', '240SX');
  await pressControl('Fill in from a VIN');

  await pressControl('Fill in');

  expect(screen.getByLabelText('Model')).toHaveDisplayValue('');
});

it('shows why a VIN is malformed', async () => {
  server
    .onPost('/vehicles/vin-decoding')
    .reply(
      422,
      buildErrorBody('validation_failed', { vin: 'This VIN has a typo' }),
    );

  await decodeVin();

  expect(screen.getByText('This VIN has a typo')).toBeOnTheScreen();
});

it('keeps a VIN typed as the make out of URLs', async () => {
  await openAddSheet();

  await enterText('Make', VIN);
  await advanceTimers();

  expect(JSON.stringify(server.history.get)).not.toContain(VIN);
});

it('keeps the selection when a change fails', async () => {
  server.onPost('/me/vehicles/vehicle-2/select').networkError();
  await renderGarage(NISSAN, MAZDA);

  await pressControl('1995 Mazda RX-7', 'radio');

  expect(screen.getByRole('radio', { name: /240SX/ })).toBeChecked();
});

it('removes a vehicle after confirmation', async () => {
  server.onDelete('/me/vehicles/vehicle-2').reply(200, { items: [NISSAN] });
  await renderGarage(NISSAN, MAZDA);

  await pressControl('Remove 1995 Mazda RX-7');
  await pressControl('Remove car');

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('offers no eleventh vehicle', async () => {
  await renderGarage(
    ...Array.from({ length: 10 }, (_, index) => ({ ...MAZDA, id: `${index}` })),
  );

  expect(screen.getByRole('button', { name: /Garage full/ })).toBeDisabled();
});
