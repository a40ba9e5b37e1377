import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/render';
import { ContactBar } from '../ContactBar';

it('shows the address when no mail app opens it', async () => {
  const openUrl = jest
    .spyOn(Linking, 'openURL')
    .mockRejectedValue(new Error('No handler'));
  await renderWithProviders(<ContactBar email="help@example.com" />);

  await pressControl('Write to us');

  expect(openUrl).toHaveBeenCalledWith('mailto:help@example.com');
  expect(screen.getByText(/Write to help@example.com/)).toBeOnTheScreen();
});
