import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

const SETTLE_TIME_MS = 50;

/** Presses the control once it exists, and waits for the calls and renders that follow. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SETTLE_TIME_MS);
}

/** Presses a dialog's button whose name a button of the screen behind it also has. */
export async function pressDialogButton(name: string): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(SETTLE_TIME_MS);
}

/** Replaces the text of the field named `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(SETTLE_TIME_MS);
}
