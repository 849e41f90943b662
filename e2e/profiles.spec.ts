import { listProfiles } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test('a new profile with an overnight range and another zone becomes the default', async ({
  openApp,
}) => {
  const maya = await createUser('Maya Chen');
  const page = await openApp(maya, '/profiles');

  await page.getByRole('button', { name: 'New profile' }).click();
  await page.getByLabel('Profile name').fill('Night owl');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByLabel('Search by city or country').fill('mumbai');
  await page.getByRole('radio', { name: /Kolkata/ }).click();
  await page.getByRole('button', { name: /^Friday/ }).click();
  await page.getByLabel('End of range 1').fill('02:00');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('switch', { name: 'Default profile' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Night owl Default/ })).toBeVisible();
  const { data: profiles } = await listProfiles({ client: maya.client });
  expect(profiles.find((profile) => profile.isDefault)).toMatchObject({
    timeZone: 'Asia/Kolkata',
    windows: expect.arrayContaining([{ weekday: 4, start: '18:00', end: '02:00' }]),
  });
});
