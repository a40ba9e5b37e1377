import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../../test/factories/accounts';
import { server } from '../../../test/fakeServer';
import { type RenderOptions, renderWithProviders } from '../../../test/render';
import { Button } from '../../components/ui/Button';
import type { RootStackParamList } from '../../navigation/types';
import { AuthScreen } from '../../screens/auth/AuthScreen';
import { openSession } from '../../store/accountThunks';
import { useCurrentUser } from '../useCurrentUser';
import { useVerifiedAction } from '../useVerifiedAction';

const Stack = createNativeStackNavigator<RootStackParamList>();
const REASON = 'Sign up to message sellers.';

function ActionButton({ action }: { action: () => void }) {
  useCurrentUser();
  const runVerified = useVerifiedAction(REASON);
  return <Button label="Message" onPress={() => runVerified(action)} />;
}

async function pressActionButton(options?: RenderOptions) {
  const action = jest.fn();
  const { store } = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs">
        {() => <ActionButton action={action} />}
      </Stack.Screen>
      <Stack.Screen name="Auth" component={AuthScreen} />
    </Stack.Navigator>,
    options,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  fireEvent.press(screen.getByRole('button', { name: 'Message' }));

  const signIn = async () => {
    const user = buildCurrentUser();
    server.onGet('/me').reply(200, user);
    await act(() => store.dispatch(openSession({ token: 'token', user })));
    await act(() => jest.advanceTimersByTimeAsync(100));
  };
  return { action, signIn };
}

it('runs the action at once for a verified user', async () => {
  const { action } = await pressActionButton({ user: buildCurrentUser() });

  expect(action).toHaveBeenCalledTimes(1);
});

it('tells a guest what signing up gives', async () => {
  const { action } = await pressActionButton();

  expect(await screen.findByText(REASON)).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
});

it('resumes the action after the guest signs in', async () => {
  const { action, signIn } = await pressActionButton();

  await signIn();

  expect(action).toHaveBeenCalledTimes(1);
});

it('drops the action when the guest backs out', async () => {
  const { action, signIn } = await pressActionButton();

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  await signIn();

  expect(action).not.toHaveBeenCalled();
});
