import type { Locator } from '@playwright/test';

/** Presses `button`, and then `choice` on the stand-in provider's consent page. */
export async function answerConsentPage(button: Locator, choice: string) {
  const [popup] = await Promise.all([button.page().waitForEvent('popup'), button.click()]);
  // The app closes the popup on its return, so the click must not wait for that navigation.
  await popup.getByRole('button', { name: choice }).click({ noWaitAfter: true });
}
