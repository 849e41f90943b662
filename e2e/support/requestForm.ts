import type { Page } from '@playwright/test';

export interface Invitee {
  name: string;
  phone: string;
}

/** From Home, fills in a 2-hour plan for this week without the one-line input, and submits it. */
export async function submitRequestForm(page: Page, title: string, invitees: Invitee[]) {
  await page.getByRole('button', { name: 'New request' }).click();

  await page.getByRole('button', { name: 'Add people' }).click();
  for (const { name, phone } of invitees) {
    await page.getByRole('button', { name: 'Type a number or handle' }).click();
    await page.getByLabel('Phone number').fill(phone);
    await page.getByLabel('Name (optional)').fill(name);
    await page.getByRole('button', { name: 'Add person' }).click();
  }
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('radio', { name: '2 h' }).click();

  await page.getByRole('button', { name: /^Title/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^When/ }).click();
  await page.getByRole('radio', { name: 'This week', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Find times' }).click();
}
