import type { Page } from '@playwright/test';

type PermissionName = 'calendar' | 'contacts' | 'notifications';

/** Makes the preview's stand-in refuse the permission `name` when the app next asks for it. */
export async function denyNextPrompt(page: Page, name: PermissionName) {
  const permissions = JSON.stringify({ [name]: 'denied' });
  await page.evaluate((json) => localStorage.setItem('whenabouts.permissions', json), permissions);
}

/** Restarts the app with the permission `name` refused. */
export async function denyPermission(page: Page, name: PermissionName) {
  await denyNextPrompt(page, name);
  await page.reload();
}
