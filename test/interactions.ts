import { act, fireEvent, screen } from '@testing-library/react-native';

const SHEET_ANIMATION_MS = 1000;

/** Runs pending requests, validation and sheet animations. */
export async function advanceTimers() {
  await act(() => jest.advanceTimersByTimeAsync(SHEET_ANIMATION_MS));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
  // An effect of the first round can start a sheet's animation.
  await advanceTimers();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}
