import { act, fireEvent, screen } from '@testing-library/react-native';

const SHEET_ANIMATION_MS = 1000;

/** Runs pending requests, validation and sheet animations. */
export async function advanceTimers() {
  await act(() => jest.advanceTimersByTimeAsync(SHEET_ANIMATION_MS));
}

/** Two rounds, because an effect of the first can start a request or a sheet's animation. */
export async function flushRequests() {
  await advanceTimers();
  await advanceTimers();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushRequests();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushRequests();
}
