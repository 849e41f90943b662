import { test } from '../support/fixtures';
import { createUser } from '../support/users';
import { captureOverlay, captureState, pressButton } from './support/capture';

const LONG_PROFILE_NAME = 'Weekends with the whole extended family!';

test('profiles', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Chen'), '/profiles');
  await captureOverlay(page, 'last-profile-dialog', 'Options for Social', 'Delete profile');
  await pressButton(page, /^Social/);
  await captureState(page, 'editor', 'Edit profile');
  await captureOverlay(page, 'time-zone-sheet', /^Time zone/);
  await pressButton(page, 'Cancel');

  await pressButton(page, 'New profile');
  await pressButton(page, 'Save');
  await captureState(page, 'editor-invalid', 'Give this profile a name.');
  await page.getByLabel('Profile name').fill(LONG_PROFILE_NAME);
  await captureOverlay(page, 'day-sheet', /^Wednesday/, 'Add a time range');
  await page.getByRole('radio', { name: 'Work hours' }).click();
  await captureState(page, 'editor-long-undo', 'Undo');
  await pressButton(page, 'Save');
  await captureState(page, 'list-long', 'Profile saved');
  await captureOverlay(page, 'menu', 'Options for Weekends');
  await captureOverlay(page, 'delete-dialog', 'Options for Weekends', 'Delete profile');
});
