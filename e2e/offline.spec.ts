import type { Page, Route } from '@playwright/test';

import { listActiveRequests } from '@/lib/api/generated';

import { API_URL } from './support/environment';
import { expect, setAirplaneMode, test } from './support/fixtures';
import { listReceivedTexts, waitForText } from './support/messages';
import { submitRequestForm } from './support/requestForm';
import { createOpenRequest } from './support/requests';
import { createPhoneNumber, createUser, type User } from './support/users';

async function listTitles({ client }: User) {
  return (await listActiveRequests({ client })).data.map(({ title }) => title).sort();
}

async function waitUntilStored(page: Page, key: string, text: string) {
  await expect.poll(() => page.evaluate((name) => localStorage.getItem(name), key)).toContain(text);
}

async function interceptCreation(page: Page, handleRoute: (route: Route) => Promise<void>) {
  await page.route(`${API_URL}/requests`, (route) =>
    route.request().method() === 'POST' ? handleRoute(route) : route.fallback(),
  );
}

test('acceptance 10: a request made offline survives a restart and is searched after reconnect', async ({
  openApp,
}) => {
  const maya = await createUser('Maya Chen');
  const lee = { name: 'Lee', phone: createPhoneNumber() };
  await createOpenRequest(maya, 'Book club', [{ name: 'Ana', phone: createPhoneNumber() }]);
  const page = await openApp(maya);
  const cachedCard = page.getByRole('button', { name: /Book club/ });
  const queuedCard = page.getByRole('button', { name: /Game night/ });
  const offlineBanner = page.getByRole('alert').filter({ hasText: 'Offline' });
  await waitUntilStored(page, 'whenabouts.cache', 'Book club');

  await test.step('Home shows the cached list under the banner', async () => {
    await setAirplaneMode(page, true);
    await expect(offlineBanner).toBeVisible();
    await expect(cachedCard).toBeVisible();
  });

  await test.step('a new request is queued', async () => {
    await submitRequestForm(page, 'Game night', [lee]);
    await expect(page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();
    await waitUntilStored(page, 'whenabouts.queue', 'Game night');
  });

  await test.step('the app restarts while offline', async () => {
    await page.goto('/');
    await expect(offlineBanner).toBeVisible();
    await expect(cachedCard).toBeVisible();
    await expect(queuedCard).toContainText('Waiting to send');
    expect(await listTitles(maya)).toEqual(['Book club']);
  });

  await test.step('after reconnect, the card passes through “Finding times…”', async () => {
    // The search can finish between two polls of an assertion, so the test delays the call.
    const pendingRoutes: Route[] = [];
    await interceptCreation(page, async (route) => void pendingRoutes.push(route));
    await setAirplaneMode(page, false);
    await expect(queuedCard).toContainText('Finding times…');
    await expect.poll(() => pendingRoutes.length).toBe(1);
    await pendingRoutes[0].continue();

    await expect(queuedCard).toContainText('0 of 1 replied');
    await expect(offlineBanner).toBeHidden();
    expect(await listTitles(maya)).toEqual(['Book club', 'Game night']);
  });
});

test('a lost response does not create the request twice', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const lee = { name: 'Lee', phone: createPhoneNumber() };
  const page = await openApp(maya);
  let callCount = 0;
  await interceptCreation(page, async (route) => {
    const response = await route.fetch();
    callCount += 1;
    await (callCount === 1 ? route.abort('connectionreset') : route.fulfill({ response }));
  });

  await submitRequestForm(page, 'Game night', [lee]);

  await expect.poll(() => callCount).toBe(2);
  await expect(page.getByText('Best time')).toBeVisible();
  await waitForText(lee.phone, /Options:/);
  expect(await listTitles(maya)).toEqual(['Game night']);
  expect(await listReceivedTexts(lee.phone)).toHaveLength(1);
});
