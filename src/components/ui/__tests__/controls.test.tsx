import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/render';
import { Button } from '../Button';
import { createOptions } from '../option';
import { Photo } from '../Photo';
import { SelectField } from '../SelectField';
import { useShowToast } from '../Toast';

it('ignores a press on a loading button', async () => {
  const onPress = jest.fn();
  await renderWithProviders(
    <Button label="Publish" isLoading onPress={onPress} />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Publish' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('reports the option chosen in a select field', async () => {
  const onChange = jest.fn();
  const options = createOptions({ oem: 'OEM', wheels: 'Wheels' });
  await renderWithProviders(
    <SelectField
      label="Category"
      options={options}
      value={null}
      onChange={onChange}
    />,
  );

  await userEvent.press(
    screen.getByRole('button', { name: 'Category: Choose' }),
  );
  await userEvent.press(await screen.findByRole('radio', { name: 'Wheels' }));

  expect(onChange).toHaveBeenCalledWith('wheels');
});

it('replaces a photo that fails to load with a placeholder', async () => {
  const query = { includeHiddenElements: true };
  await renderWithProviders(<Photo uri="photo.jpg" style={null} />);

  fireEvent(screen.getByTestId('photo.jpg', query), 'error');

  expect(screen.queryByTestId('photo.jpg', query)).toBeNull();
});

it('runs the action of a toast', async () => {
  const onUndo = jest.fn();
  function RemoveButton() {
    const showToast = useShowToast();
    const action = { label: 'Undo', onPress: onUndo };
    return (
      <Button
        label="Remove"
        onPress={() => showToast({ message: 'Removed', action })}
      />
    );
  }
  await renderWithProviders(<RemoveButton />);

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
});
