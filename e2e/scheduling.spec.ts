import { chooseSlot } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { sendText, waitForText } from './support/messages';
import { createOpenRequest } from './support/requests';
import { createPhoneNumber, createUser } from './support/users';

test('an organizer invites a member and a guest, sees a reply live and schedules a time', async ({
  openApp,
}) => {
  const maya = await createUser('Maya Chen');
  const sam = await createUser('Sam Rivera');
  const leePhone = createPhoneNumber();
  const mayaPage = await openApp(maya);
  const samPage = await openApp(sam);

  await test.step('Maya describes the plan in one line and says who Lee is', async () => {
    await mayaPage.getByRole('button', { name: 'New request' }).click();
    await mayaPage
      .getByLabel('Say it in one line')
      .fill(`Dinner with Sam ${sam.phone} and Lee next week 2h`);
    await mayaPage.getByRole('button', { name: 'Who’s Lee?' }).click();
    await mayaPage.getByRole('button', { name: 'Type a number or handle' }).click();
    await mayaPage.getByLabel('Phone number').fill(leePhone);
    await mayaPage.getByRole('button', { name: 'Add person' }).click();
    await mayaPage.getByRole('button', { name: 'Find times' }).click();
  });

  const bestOption = mayaPage.getByRole('button', { name: /Best time/ });

  await test.step('Maya sees five ranked times, and Lee gets them by text', async () => {
    await expect(bestOption).toContainText('Monday, March 15');
    await expect(bestOption).toContainText('2 of 3 free · 1 waiting');
    await expect(mayaPage.getByText(/Option \d · Score/)).toHaveCount(5);
    await waitForText(
      leePhone,
      /Maya Chen invited you to “Dinner”.*Options: 1\) Mon Mar 15 6:00pm/s,
    );
  });

  await test.step('Sam confirms every time but the first', async () => {
    await samPage.getByRole('button', { name: /Dinner.*Your turn/ }).click();
    await samPage.getByRole('checkbox', { name: /Option 1/ }).click();
    await samPage.getByRole('button', { name: 'Confirm 4 times' }).click();
  });

  await test.step('the best time changes on Maya’s screen', async () => {
    await expect(bestOption).toContainText('1 confirmed');
    await expect(bestOption).toContainText('Tuesday, March 16');
  });

  await test.step('Maya schedules it, and everyone is told', async () => {
    await mayaPage.getByRole('button', { name: 'Choose this time' }).click();
    await mayaPage.getByRole('button', { name: 'Schedule and tell 2 people' }).click();

    await expect(mayaPage.getByText('It’s on', { exact: true })).toBeVisible();
    await expect(samPage.getByText('It’s on', { exact: true })).toBeVisible();
    await waitForText(leePhone, /“Dinner” with Maya Chen is on for Tue Mar 16 6:00pm/);
  });
});

test('a conflict that arose after the search needs a second confirmation', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const sam = await createUser('Sam Rivera');
  const dinner = await createOpenRequest(maya, 'Dinner', [sam]);
  const gym = await createOpenRequest(sam, 'Gym', [{ name: 'Lee', phone: createPhoneNumber() }]);
  const page = await openApp(maya, `/requests/${dinner.id}`);
  await page.getByRole('button', { name: 'Choose this time' }).click();
  await chooseSlot({
    client: sam.client,
    path: { request_id: gym.id },
    body: { slotId: gym.slots[0].id },
  });

  await page.getByRole('button', { name: /^Schedule and tell/ }).click();

  await expect(page.getByText(/Something has come up .* Sam Rivera/)).toBeVisible();
  await page.getByRole('button', { name: 'Schedule anyway' }).click();
  await expect(page.getByText('It’s on', { exact: true })).toBeVisible();
});

test('a guest who can make no option is offered other times', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const dana = { name: 'Dana', phone: createPhoneNumber() };
  const request = await createOpenRequest(maya, 'Play date', [dana]);
  const page = await openApp(maya, `/requests/${request.id}`);
  await waitForText(dana.phone, /Options: 1\) Mon Mar 15 6:00pm/);
  await sendText(dana.phone, '0');

  await page.getByRole('button', { name: 'Find other times' }).click();

  await waitForText(dana.phone, /has new times.*Options: 1\) Mon Mar 15 9:00pm/s);
});
