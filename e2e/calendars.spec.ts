import type { Page } from '@playwright/test';
import axios from 'axios';

import { listCalendarConnections } from '@/lib/api/generated';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { answerConsentPage } from './support/oauth';
import { createUser, type User } from './support/users';

const ACCOUNT_EMAIL = 'maya@example.com';
const CONSENT_BUTTON_NAME = `Continue as ${ACCOUNT_EMAIL}`;

async function addGoogleCalendar(page: Page, choiceName: string) {
  await page.getByRole('button', { name: 'Add calendar' }).click();
  await answerConsentPage(page.getByRole('button', { name: 'Connect Google' }), choiceName);
}

async function revokeAccessAndSync(page: Page, { client }: User) {
  await page.getByRole('button', { name: new RegExp(`^${ACCOUNT_EMAIL}`) }).click();
  const [connection] = (await listCalendarConnections({ client })).data;
  await axios.post(`${API_URL}/dev/calendars/${connection.id}/revoke`);
  await page.getByRole('button', { name: 'Sync now' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
}

test('a connected calendar is synced at once', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya'), '/settings/calendars');

  await addGoogleCalendar(page, CONSENT_BUTTON_NAME);

  await expect(page.getByText('3 calendars · Synced just now')).toBeVisible();
});

test('refusing consent explains that nothing changed', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya'), '/settings/calendars');

  await addGoogleCalendar(page, 'Cancel');

  await expect(page.getByText('Access wasn’t allowed, so nothing changed.')).toBeVisible();
});

test('acceptance 11: a sync after revoked access shows "Reconnect needed"', async ({ openApp }) => {
  const maya = await createUser('Maya');
  const page = await openApp(maya, '/settings/calendars');
  await addGoogleCalendar(page, CONSENT_BUTTON_NAME);

  await revokeAccessAndSync(page, maya);

  await expect(page.getByRole('button', { name: /Reconnect needed/ })).toBeVisible();
});

test('Reconnect repairs a revoked calendar', async ({ openApp }) => {
  const maya = await createUser('Maya');
  const page = await openApp(maya, '/settings/calendars');
  await addGoogleCalendar(page, CONSENT_BUTTON_NAME);
  await revokeAccessAndSync(page, maya);

  await answerConsentPage(
    page.getByRole('button', { name: `Reconnect ${ACCOUNT_EMAIL}` }),
    CONSENT_BUTTON_NAME,
  );

  await expect(page.getByRole('switch', { name: `Include ${ACCOUNT_EMAIL}` })).toBeChecked();
  await expect(page.getByRole('button', { name: /Reconnect needed/ })).toBeHidden();
});
