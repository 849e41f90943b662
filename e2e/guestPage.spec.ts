import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { sendText, waitForText } from './support/messages';
import { createPhoneNumber, createUser } from './support/users';

/** Opens a guest's link to a dinner whose first option is Thursday at 18:00 in New York. */
async function openInvitation(page: Page) {
  const maya = await createUser('Maya');
  const guestPhone = createPhoneNumber();
  await sendText(maya.phone, `dinner with ${guestPhone} from Thursday to Sunday 2h`);
  const invitation = await waitForText(guestPhone, /Options: 1\) Thu 6:00pm/);
  await page.goto(invitation.match(/http\S+/)![0]);
}

test('the button counts the picked times', async ({ page }) => {
  await openInvitation(page);

  await page.getByRole('checkbox', { name: /Option 1/ }).check();
  await page.getByRole('checkbox', { name: /Option 3/ }).check();

  await expect(page.getByRole('button', { name: 'Send 2 times' })).toBeVisible();
});

test.describe('in Berlin', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('times are in the browser’s zone and 24-hour format', async ({ page }) => {
    await openInvitation(page);

    await expect(page.getByText('Berlin time')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: /Option 1/ })).toHaveAccessibleName(
      /Fri 12 00:00 – 02:00 Mar 12/i,
    );
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('Enter in the name field sends the picked time', async ({ page }) => {
    await openInvitation(page);

    await page.getByRole('checkbox', { name: /Option 2/ }).check();
    await page.getByLabel('Your name').fill('Raj');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('listitem')).toContainText('Option 2');
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} page has no accessibility violation`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openInvitation(page);

    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}
