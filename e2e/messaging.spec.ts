import { expect, test } from './support/fixtures';
import { sendText, waitForText } from './support/messages';
import { createPhoneNumber, createUser } from './support/users';

test('a dinner with a member and three guests goes from the first text to the outcome', async ({
  openApp,
  page: guestPage,
}) => {
  const maya = await createUser('Maya Chen');
  const sam = await createUser('Sam Rivera');
  const leePhone = createPhoneNumber();
  const anaPhone = createPhoneNumber();
  const rajPhone = createPhoneNumber();

  await test.step('Maya texts the plan and answers the questions', async () => {
    await sendText(maya.phone, 'dinner with Sam, Lee, Ana and Raj next week');
    await waitForText(maya.phone, /how long/i);
    await sendText(maya.phone, '2h');
    await waitForText(maya.phone, /Sam, Lee, Ana and Raj.*number|number.*Sam, Lee, Ana and Raj/s);
    await sendText(
      maya.phone,
      `Sam ${sam.phone}, Lee ${leePhone}, Ana ${anaPhone}, Raj ${rajPhone}`,
    );
    await waitForText(maya.phone, /Times for “Dinner”.*1\) Mon Mar 15 6:00pm/s);
  });

  await test.step('Lee replies by text', async () => {
    await waitForText(leePhone, /Options: 1\) Mon Mar 15 6:00pm 2\) Tue Mar 16 6:00pm/);
    await sendText(leePhone, '1 2');
    await waitForText(leePhone, /^Got it:.*Mon.*Tue/);
  });

  await test.step('Ana replies on the web page', async () => {
    const invitation = await waitForText(anaPhone, /Options:/);
    await guestPage.goto(invitation.match(/http\S+/)![0]);
    await guestPage.getByRole('checkbox', { name: /Option 2/ }).check();
    await guestPage.getByRole('button', { name: 'Send 1 time' }).click();
    await expect(guestPage.getByText('Thanks, your reply is in')).toBeVisible();
  });

  await test.step('Raj changes his answer', async () => {
    await waitForText(rajPhone, /Options:/);
    await sendText(rajPhone, '1');
    await waitForText(rajPhone, /^Got it:.*Mon/);
    await sendText(rajPhone, '2');
    await waitForText(rajPhone, /^Got it:.*Tue/);
  });

  const samPage = await openApp(sam);

  await test.step('Sam confirms in the app', async () => {
    await samPage.getByRole('button', { name: /Dinner.*Your turn/ }).click();
    await samPage.getByRole('button', { name: 'Confirm 5 times' }).click();
  });

  await test.step('Maya gets the tally and picks Tuesday', async () => {
    const tally = await waitForText(maya.phone, /Everyone has replied/);
    expect(tally).toMatch(/2\) Tue Mar 16 6:00pm: 5 of 5 free, 4 confirmed/);
    expect(tally).toMatch(/1\) Mon Mar 15 6:00pm: 3 of 5 free, 2 confirmed/);
    await sendText(maya.phone, 'PICK 2');
  });

  await test.step('everyone gets the outcome', async () => {
    for (const phone of [maya.phone, sam.phone, leePhone, anaPhone, rajPhone]) {
      await waitForText(phone, /is on for Tue Mar 16 6:00pm/);
    }
    await expect(samPage.getByText('It’s on', { exact: true })).toBeVisible();
    await guestPage.reload();
    await expect(guestPage.getByText('It’s on', { exact: true })).toBeVisible();
  });
});
