import { setAirplaneMode, test } from '../support/fixtures';
import { waitForCode } from '../support/messages';
import { answerConsentPage } from '../support/oauth';
import { createPhoneNumber, signInUser } from '../support/users';
import { captureOverlay, captureState, pressButton } from './support/capture';
import { holdResponses } from './support/responses';

test('welcome', async ({ openApp }) => {
  const page = await openApp(null);
  await captureState(page, 'welcome', 'Send me a code');
  await captureOverlay(page, 'country-sheet', /^Country code/);
  await page.getByLabel('Phone number').fill('123');
  await pressButton(page, 'Send me a code');
  await captureState(page, 'welcome-invalid', page.getByRole('alert'));
  await page.getByRole('radio', { name: 'Email' }).click();
  await setAirplaneMode(page, true);
  await captureState(page, 'welcome-email-offline', 'Offline.');
});

test('code entry', async ({ openApp }) => {
  const page = await openApp(null);
  const phone = createPhoneNumber();
  await page.getByLabel('Phone number').fill(phone);
  await pressButton(page, 'Send me a code');
  await captureState(page, 'code', 'Check your texts');
  const code = await waitForCode(phone);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await captureState(page, 'code-wrong', page.getByRole('alert'));
  await holdResponses(page, '/auth/verify');
  await page.getByLabel('6-digit code').fill(code);
  await captureState(page, 'code-checking', 'Checking your code');
});

test('onboarding', async ({ openApp }) => {
  const page = await openApp(await signInUser(createPhoneNumber()));
  await pressButton(page, 'Next');
  await captureState(page, 'channels-blocked', 'Pick at least one channel');
  await page.getByRole('checkbox', { name: /Text messages/ }).check();
  await captureState(page, 'channels', 'Step 1 of 3');
  await pressButton(page, 'Next');
  await captureState(page, 'calendars', 'Step 2 of 3');
  const googleButton = page.getByRole('button', { name: 'Connect Google' });
  await answerConsentPage(googleButton, 'Continue as maya@example.com');
  await captureState(page, 'calendars-connected', 'Add another');
  await pressButton(page, 'Next');
  await captureState(page, 'profile', 'Step 3 of 3');
  await pressButton(page, 'Finish');
  await captureState(page, 'profile-invalid', 'Check the marked field');
});
