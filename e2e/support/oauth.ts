import type { Locator } from '@playwright/test';

/** Presses `button`, and then the button named `choiceName` on the stand-in provider's consent page. */
export async function answerConsentPage(button: Locator, choiceName: string) {
  const [popup] = await Promise.all([button.page().waitForEvent('popup'), button.click()]);
  // The app closes the popup on its return, so the click must not wait for that navigation.
  await popup.getByRole('button', { name: choiceName }).click({ noWaitAfter: true });
}
