import { expect, test } from './support/fixtures';
import { listReceivedTexts, waitForCode } from './support/messages';
import { createUser } from './support/users';

test('acceptance 12: deletion signs out, and the next sign-in shows the pending notice', async ({
  openApp,
}) => {
  const maya = await createUser('Maya Chen');
  const page = await openApp(maya, '/settings');

  await test.step('Maya types DELETE', async () => {
    await page.getByRole('button', { name: 'Delete my data' }).click();
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await page.getByRole('button', { name: 'Delete my data' }).click();
  });

  await test.step('she signs in again and sees the erasure date', async () => {
    await page.getByLabel('Phone number').fill(maya.phone);
    await page.getByRole('button', { name: 'Send me a code' }).click();
    // The second text is this sign-in's code; the first created the account.
    await expect.poll(() => listReceivedTexts(maya.phone)).toHaveLength(2);
    await page.getByLabel('6-digit code').fill(await waitForCode(maya.phone));

    await expect(page.getByRole('heading', { name: 'Deletion pending' })).toBeVisible();
    await expect(page.getByText('Wednesday, April 7, 2027')).toBeVisible();
  });

  await test.step('she keeps her account', async () => {
    await page.getByRole('button', { name: 'Keep my account' }).click();
    await expect(page.getByRole('heading', { name: 'Hi, Maya' })).toBeVisible();
  });
});
