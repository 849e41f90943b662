import axios from 'axios';

import { blockUser, deleteAccount, listCalendarConnections } from '@/lib/api/generated';

import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { answerConsentPage } from '../support/oauth';
import { createPhoneNumber, createUser, signInUser } from '../support/users';
import { captureOverlay, captureState, pressButton } from './support/capture';
import { denyPermission } from './support/permissions';
import { createGuests, createSearchedRequest, LONG_NAME, toParticipant } from './support/requests';

const PHOTO_PATH = 'server/whenabouts/guest_pages/static/icon.png';

test('account', async ({ openApp }) => {
  const page = await openApp(await createUser(LONG_NAME), '/settings');
  await captureState(page, 'index-long', 'None connected');
  await captureOverlay(page, 'sign-out-dialog', 'Sign out');
  await pressButton(page, LONG_NAME);
  await captureState(page, 'account', 'Ways to sign in');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await captureState(page, 'account-photo', 'Change photo');
  await captureOverlay(page, 'photo-removal-dialog', 'Remove photo');
  await captureOverlay(page, 'name-sheet', /^Name/);
  await captureOverlay(page, 'email-sheet', /^Email/);
  await captureOverlay(page, 'phone-country-sheet', /^Phone/, /^Country code/);
  await page.getByLabel('Phone number', { exact: true }).fill(createPhoneNumber());
  await pressButton(page, 'Send me a code');
  await captureState(page, 'phone-code-sheet', 'Enter the 6-digit code');
});

test('channels', async ({ openApp }) => {
  const page = await openApp(await createUser('Theo'), '/settings/channels');
  await captureState(page, 'channels', 'Not connected');
  await captureOverlay(page, 'last-channel-dialog', /^Disconnect Text/);
  await answerConsentPage(
    page.getByRole('button', { name: 'Connect Discord' }),
    'Continue as Theo',
  );
  await captureState(page, 'channels-connected', 'the Whenabouts bot');
  await captureOverlay(page, 'disconnect-dialog', 'Disconnect Discord');
});

test('calendars', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const page = await openApp(maya, '/settings/calendars');
  await captureState(page, 'calendars-empty', 'No calendars yet');
  await pressButton(page, 'Add calendar');
  await captureState(page, 'provider-sheet', page.getByRole('dialog'));
  const googleButton = page.getByRole('button', { name: 'Connect Google' });
  await answerConsentPage(googleButton, 'Continue as maya@example.com');
  await pressButton(page, /^maya@example.com/);
  await captureState(page, 'calendar-sheet', 'Check for conflicts');
  await captureOverlay(page, 'calendar-removal-dialog', 'Remove');

  const [connection] = (await listCalendarConnections({ client: maya.client })).data;
  await axios.post(`${API_URL}/dev/calendars/${connection.id}/revoke`);
  await pressButton(page, 'Sync now');
  await captureState(page, 'calendar-sheet-revoked', 'no longer lets us see');
  await pressButton(page, 'Close');
  await captureState(page, 'calendars-revoked', 'Until you reconnect');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureState(page, 'home-revoked', 'Open Calendars');
});

test('a calendar connection that fails', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Chen'), '/settings/calendars');
  await pressButton(page, 'Add calendar');
  await answerConsentPage(page.getByRole('button', { name: 'Connect Google' }), 'Cancel');
  await captureState(page, 'oauth-failure-dialog', 'We couldn’t connect Google');
});

test('preferences and privacy', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Chen'), '/settings/notifications');
  await page.getByRole('switch', { name: 'Notify me' }).click();
  await captureState(page, 'notifications', page.getByRole('switch', { checked: true }));
  await denyPermission(page, 'notifications');
  await captureState(page, 'notifications-denied', 'Open phone settings');
  await page.goto('/settings/holiday-region');
  await captureState(page, 'holiday-region-empty', 'Use United States');
  await captureOverlay(page, 'holiday-country-sheet', /^Country/);
  await pressButton(page, 'Use United States');
  await captureState(page, 'holiday-region', 'Remove region');
  await captureOverlay(page, 'holiday-state-sheet', /^State or region/);
  await page.goto('/settings/privacy');
  await captureState(page, 'privacy', 'What others see');
});

test('nobody saved or blocked', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Chen'), '/settings/people');
  await captureState(page, 'people-empty', 'Nobody saved yet');
  await page.goto('/settings/blocked');
  await captureState(page, 'blocked-empty', 'Nobody is blocked');
});

test('saved and blocked people', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  await createSearchedRequest(maya, { participants: createGuests(19) });
  const { participants } = await createSearchedRequest(await createUser(LONG_NAME), {
    participants: [toParticipant(maya)],
  });
  await blockUser({ client: maya.client, path: { user_id: participants[0].userId! } });
  const page = await openApp(maya, '/settings/people');
  await captureState(page, 'people', 'Ana');
  await captureOverlay(page, 'rename-sheet', 'Rename Ana');
  await captureOverlay(page, 'people-removal-dialog', 'Remove Ana');
  await page.goto('/settings/blocked');
  await captureState(page, 'blocked', LONG_NAME);
  await captureOverlay(page, 'unblock-dialog', /^Unblock/);
});

test('deletion', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const page = await openApp(maya, '/settings/delete');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureState(page, 'deletion', 'Right away');
  await deleteAccount({ client: maya.client, body: { confirmation: 'DELETE' } });
  const pendingPage = await openApp(await signInUser(maya.phone));
  await captureState(pendingPage, 'deletion-pending', 'Deletion pending');
});
