import { declineRequest } from '@/lib/api/generated';

import { setAirplaneMode, test } from '../support/fixtures';
import { createUser } from '../support/users';
import { captureOverlay, captureState, pressButton } from './support/capture';
import { denyNextPrompt, denyPermission } from './support/permissions';
import {
  createLargeRequest,
  createSearchedRequest,
  LONG_NAME,
  scheduleBestSlot,
  toParticipant,
} from './support/requests';
import { patchResponses } from './support/responses';

const MENU = 'More actions';

test('the organizer, with long texts and 21 participants', async ({ openApp }) => {
  const organizer = await createUser(LONG_NAME);
  const { id } = await createLargeRequest(organizer, await createUser('Sam Rivera'));
  const page = await openApp(organizer, `/requests/${id}`);
  await captureState(page, 'open-long', 'Best time');
  await captureOverlay(page, 'slot-sheet', /Best time/);
  await captureOverlay(page, 'open-menu', MENU);
  await captureOverlay(page, 'cancel-dialog', MENU, 'Cancel plan');
  await captureOverlay(page, 'schedule-dialog', 'Choose this time');
  await pressButton(page, 'Choose this time');
  await pressButton(page, /^Schedule and tell/);
  await captureState(page, 'scheduled-long', 'It’s on');
  await denyPermission(page, 'calendar');
  await captureState(page, 'scheduled-calendar-denied', 'Calendar access is off');
  await captureOverlay(page, 'scheduled-menu', MENU);
  await captureOverlay(page, 'details-sheet', MENU, /^Edit/);
  await captureOverlay(page, 'reopen-dialog', MENU, 'Find a new time');
  await patchResponses(page, `/requests/${id}`, { reopenRequiresDates: true });
  await page.evaluate(() => localStorage.removeItem('whenabouts.cache'));
  await page.reload();
  await captureOverlay(page, 'new-dates-sheet', MENU, 'Find a new time');
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an invited member, with long texts and 21 participants', async ({ openApp }) => {
    const organizer = await createUser(LONG_NAME);
    const sam = await createUser('Sam Rivera');
    const request = await createLargeRequest(organizer, sam);
    const page = await openApp(sam, `/requests/${request.id}`);
    await captureState(page, 'invitation-long', 'Which times work?');
    await pressButton(page, /^Confirm/);
    await captureState(page, 'invitation-replied', 'You replied');
    await captureOverlay(page, 'invitation-menu', MENU);
    await captureOverlay(page, 'block-dialog', MENU, /^Block/);
    await captureOverlay(page, 'decline-dialog', 'Decline');
    await pressButton(page, 'Decline');
    await pressButton(page, /^Decline and tell/);
    await captureState(page, 'declined', 'You declined');
    await scheduleBestSlot(organizer, request);
    await captureState(page, 'scheduled-not-going', 'I can make it');
    await pressButton(page, 'I can make it');
    await captureState(page, 'scheduled-going', 'Drop out');
  });
});

test('a new conflict and a queued choice', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const sam = await createUser('Sam Rivera');
  const { id } = await createSearchedRequest(maya, { participants: [toParticipant(sam)] });
  const page = await openApp(maya, `/requests/${id}`);
  await pressButton(page, 'Choose this time');
  await scheduleBestSlot(sam, await createSearchedRequest(sam));
  await pressButton(page, /^Schedule and tell/);
  await captureState(page, 'conflict-dialog', 'There’s a new conflict');
  await pressButton(page, 'Pick another time');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Choose this time');
  await pressButton(page, /^Schedule and tell/);
  await captureState(page, 'queued-choice', 'Waiting to send.');
});

test('a calendar write that fails', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const request = await createSearchedRequest(maya);
  await scheduleBestSlot(maya, request);
  const page = await openApp(maya, `/requests/${request.id}`);
  await page.getByText('We’ll keep it up to date').waitFor();
  await denyNextPrompt(page, 'calendar');
  await captureOverlay(page, 'calendar-failure-dialog', /^Add to calendar/);
});

test('every invitee declines', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const sam = await createUser('Sam Rivera');
  const { id } = await createSearchedRequest(maya, { participants: [toParticipant(sam)] });
  await declineRequest({ client: sam.client, path: { request_id: id } });
  await captureState(await openApp(maya, `/requests/${id}`), 'all-declined', 'has declined');
});

const SEARCH_STATES = [
  { name: 'searching', marker: 'Finding times…', changes: { status: 'searching' } },
  {
    name: 'still-working',
    marker: 'Still working',
    changes: { status: 'searching', isStillWorking: true },
  },
  {
    name: 'timed-out',
    marker: 'The search didn’t finish',
    changes: { status: 'failed', failureReason: 'timed_out' },
  },
  { name: 'times-passed', marker: 'These times have passed', changes: { slots: [] } },
];

for (const { name, marker, changes } of SEARCH_STATES) {
  test(name, async ({ openApp }) => {
    const maya = await createUser('Maya Chen');
    const { id } = await createSearchedRequest(maya);
    const page = await openApp(maya, 'about:blank');
    await patchResponses(page, `/requests/${id}`, changes);
    await page.goto(`/requests/${id}`);
    await captureState(page, name, marker);
  });
}
