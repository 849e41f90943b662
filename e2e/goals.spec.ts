import { expect, test } from './support/fixtures';
import { submitRequestForm } from './support/requestForm';
import { createPhoneNumber, createUser } from './support/users';

test('acceptance 8: choosing the first time moves the goal from 0/4 to 1/4', async ({
  openApp,
}) => {
  const page = await openApp(await createUser('Maya Chen'), '/goals');
  const homeRing = page.getByRole('button', { name: /^Goal:/ });

  await test.step('Maya sets a goal of four get-togethers', async () => {
    await page.getByRole('button', { name: 'Set a goal' }).click();
    await page.getByRole('radio', { name: '4 get-togethers' }).click();
    await page.getByRole('button', { name: 'Set goal' }).click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(homeRing).toContainText('0/4');
  });

  await test.step('she schedules a dinner', async () => {
    await submitRequestForm(page, 'Dinner', [{ name: 'Lee', phone: createPhoneNumber() }]);
    await page.getByRole('button', { name: 'Choose this time' }).click();
    await page.getByRole('button', { name: /^Schedule and tell/ }).click();
    await expect(page.getByText('It’s on', { exact: true })).toBeVisible();
  });

  await test.step('Goals and Home count it', async () => {
    await page.getByRole('button', { name: /3 more to reach your goal/ }).click();
    await expect(page.getByRole('progressbar', { name: /^1 of 4/ })).toHaveText('25%');
    await expect(page.getByRole('button', { name: /Dinner/ })).toBeVisible();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(homeRing).toContainText('1/4');
  });
});
