import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { API_URL, getServerTime, PREVIEW_URL } from './environment';
import type { User } from './users';

interface Fixtures {
  /** Opens `route` on a device of its own, signed in as `user`, or signed out if that is null. */
  openApp: (user: User | null, route?: string) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async openApp({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async (user, route = '/') => {
      const localStorage = [{ name: 'whenabouts.apiUrl', value: API_URL }];
      if (user) localStorage.push({ name: 'whenabouts.token', value: user.token });
      const context = await browser.newContext({
        baseURL: PREVIEW_URL,
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await context.clock.setSystemTime(getServerTime());

      const page = await context.newPage();
      await page.goto(route);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

/** Disconnects or reconnects the device. The app's bundle still loads, as on a phone. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  const context = page.context();
  const previewFiles = `${PREVIEW_URL}/**`;
  if (isEnabled) {
    // Chromium treats a page that a route fulfilled as public, and asks before it calls loopback.
    await context.grantPermissions(['local-network-access'], { origin: PREVIEW_URL });
    await context.route(previewFiles, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  }
  await context.setOffline(isEnabled);
}

export { expect };
