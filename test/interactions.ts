import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

const PRESS_SETTLE_TIME_MS = 100;
const INPUT_SETTLE_TIME_MS = 50;

/**
 * Presses the control once it exists, and waits for the calls and renders that follow. Of several
 * with the same name, it presses the last, which is the one in the topmost sheet or dialog.
 */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await advanceTime(PRESS_SETTLE_TIME_MS);
}

/** Replaces the text of the field named `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(INPUT_SETTLE_TIME_MS);
}
