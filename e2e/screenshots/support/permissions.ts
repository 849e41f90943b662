import type { Page } from '@playwright/test';

/** Makes the preview's stand-in refuse the permission `name`. */
export async function denyPermission(page: Page, name: 'calendar' | 'contacts' | 'notifications') {
  const permissions = JSON.stringify({ [name]: 'denied' });
  await page.evaluate((json) => localStorage.setItem('whenabouts.permissions', json), permissions);
  await page.reload();
}
