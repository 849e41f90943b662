import { setAirplaneMode, test } from '../support/fixtures';
import { createPhoneNumber, createUser } from '../support/users';
import { captureOverlay, captureState, pressButton } from './support/capture';
import { denyPermission } from './support/permissions';
import { createLargeRequest, createSearchedRequest, scheduleBestSlot } from './support/requests';

test('new request', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  await createSearchedRequest(maya);
  const page = await openApp(maya);
  await pressButton(page, 'New request');
  await captureState(page, 'empty', 'Say who, when and how long.');
  await pressButton(page, 'Find times');
  await captureState(page, 'invalid', /^Check “/);
  await page.getByLabel('Say it in one line').fill('Dinner with Eli and Noor this week');
  await captureState(page, 'line-incomplete', 'Who’s Noor?');
  await captureOverlay(page, 'unknown-person-sheet', 'Who’s Noor?');
  await page.getByLabel('Say it in one line').fill('Dinner with Eli and Uma this week 2h');
  await captureState(page, 'line-complete', page.getByRole('button', { name: 'Remove Uma' }));
  await captureOverlay(page, 'discard-dialog', 'Cancel');
  await setAirplaneMode(page, true);
  await captureState(page, 'offline', 'We’ll send this when you’re back.');
});

test('field sheets', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Chen'), '/requests/new');
  await captureOverlay(page, 'title-sheet', /^Title/);
  await captureOverlay(page, 'dates-sheet', /^When/);
  await captureOverlay(page, 'profile-sheet', /^Profile/);
  await captureOverlay(page, 'place-sheet', /^Place and note/);
  await page.getByRole('radio', { name: 'Other' }).click();
  await captureOverlay(page, 'duration-sheet');
  await pressButton(page, /^Time of day/);
  await page.getByRole('dialog').getByRole('radio').last().click();
  await captureOverlay(page, 'time-sheet');
});

test('people sheet', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Chen'), '/requests/new');
  await pressButton(page, 'Add people');
  await captureState(page, 'people-empty', 'Pick from your contacts');
  await pressButton(page, 'Pick from your contacts');
  await page.getByRole('checkbox', { name: /Ana Ribeiro/ }).check();
  await captureState(page, 'people-contacts', 'Zoë Müller');
  await pressButton(page, 'Type a number or handle');
  await pressButton(page, 'Add person');
  await captureState(page, 'people-typed-invalid', 'Enter the full number');
  await denyPermission(page, 'contacts');
  await captureOverlay(page, 'people-denied', 'Add people');
});

test('edit and plan again, with long texts and 21 participants', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const request = await createLargeRequest(maya, await createUser('Sam Rivera'));
  const page = await openApp(maya, `/requests/${request.id}/edit`);
  await captureState(page, 'edit-long', 'Save changes');
  await pressButton(page, /\d+ more/);
  await captureState(page, 'edit-long-expanded', 'Uma');
  await pressButton(page, 'Add people');
  await page.getByLabel('Search by name or number').fill(createPhoneNumber());
  await page.getByRole('dialog').getByRole('checkbox').click();
  await captureOverlay(page, 'people-limit');
  await scheduleBestSlot(maya, request);
  await captureState(page, 'edit-locked', 'This plan can’t be edited');
  await page.goto(`/requests/new?from=${request.id}`);
  await captureState(page, 'plan-again-long', 'new dates');
});
