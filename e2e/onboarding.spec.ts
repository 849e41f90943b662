import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { sendText, waitForCode, waitForText } from './support/messages';
import { answerConsentPage } from './support/oauth';
import { createPhoneNumber, createUser } from './support/users';

async function verifyPhoneNumber(page: Page, phone: string) {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').fill(await waitForCode(phone));
}

async function pickTextMessages(page: Page) {
  await page.getByRole('checkbox', { name: /Text messages/ }).check();
  await page.getByRole('button', { name: 'Next' }).click();
}

async function skipCalendarsAndFinish(page: Page, name: string) {
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByRole('heading', { name: `Hi, ${name}` })).toBeVisible();
}

test('acceptance 1: a new account cannot continue without a channel', async ({ openApp }) => {
  const page = await openApp(null);
  await verifyPhoneNumber(page, createPhoneNumber());

  await page.getByRole('button', { name: 'Next' }).click();

  await expect(page.getByText('Pick at least one channel')).toBeVisible();
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});

test('acceptance 2: after Skip, the Calendars screen is empty', async ({ openApp }) => {
  const page = await openApp(null);
  await verifyPhoneNumber(page, createPhoneNumber());
  await pickTextMessages(page);

  await skipCalendarsAndFinish(page, 'Robin');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Calendars/ }).click();

  await expect(page.getByText('No calendars yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add calendar' })).toBeVisible();
});

test('an email user finishes onboarding with Discord alone', async ({ openApp }) => {
  const page = await openApp(null);
  const email = `theo.${test.info().workerIndex}@example.com`;
  await page.getByRole('radio', { name: 'Email' }).click();
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').fill(await waitForCode(email, 'mail'));

  await answerConsentPage(
    page.getByRole('button', { name: 'Connect Discord' }),
    'Continue as Theo',
  );
  await expect(page.getByRole('checkbox', { name: /Discord/ })).toBeChecked();
  await page.getByRole('button', { name: 'Next' }).click();

  await skipCalendarsAndFinish(page, 'Theo');
});

test('a former guest finds their invitation on Home', async ({ openApp }) => {
  const maya = await createUser('Maya');
  const guestPhone = createPhoneNumber();
  await sendText(maya.phone, `dinner with ${guestPhone} from Thursday to Sunday 2h`);
  await waitForText(guestPhone, /Options:/);

  const page = await openApp(null);
  await verifyPhoneNumber(page, guestPhone);
  await pickTextMessages(page);
  await skipCalendarsAndFinish(page, 'Lee');

  await expect(page.getByRole('button', { name: /Dinner.*Your turn/s })).toBeVisible();
});
