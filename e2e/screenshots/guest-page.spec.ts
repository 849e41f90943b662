import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import {
  cancelRequest,
  reopenRequest,
  type RequestDetail,
  type RequestStatus,
  updateRequest,
} from '@/lib/api/generated';

import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { waitForText } from '../support/messages';
import { createUser } from '../support/users';
import { captureState, pressButton } from './support/capture';
import {
  createGuests,
  createLargeRequest,
  createSearchedRequest,
  DINNER,
  loadPersonalUrl,
  LONG_NAME,
  scheduleBestSlot,
} from './support/requests';

async function openLastGuestLink(page: Page, { participants }: RequestDetail) {
  const invitation = await waitForText(participants.at(-1)!.handle!, /Options:/);
  await page.goto(invitation.match(/http\S+/)![0]);
}

function forceStatus({ id }: RequestDetail, status: RequestStatus) {
  const args = ['run', 'python', '-m', 'dev.force_request_status', id, status];
  execFileSync('poetry', args, { cwd: 'server' });
}

test('a reply, with long texts and 21 participants', async ({ page }) => {
  const organizer = await createUser(LONG_NAME);
  const request = await createLargeRequest(organizer, await createUser('Sam Rivera'));
  await openLastGuestLink(page, request);
  await page.getByRole('checkbox', { name: /Option 2/ }).check();
  await captureState(page, 'choosing-long', 'Send 1 time');
  await pressButton(page, 'Send 1 time');
  await page.getByText('I can’t come at all').click();
  await captureState(page, 'answered', 'Decline the invitation');
  await pressButton(page, 'Decline the invitation');
  await captureState(page, 'declined', 'You’re sitting this one out');
  await scheduleBestSlot(organizer, request);
  await page.reload();
  await captureState(page, 'not-attending', 'I can make it');
  await pressButton(page, 'I can make it');
  await captureState(page, 'attending-long', 'Add to calendar');
});

test('a plan that changes', async ({ page }) => {
  const maya = await createUser('Maya Chen');
  const participants = createGuests(3);
  const request = await createSearchedRequest(maya, { participants });
  const options = { client: maya.client, path: { request_id: request.id } };
  await openLastGuestLink(page, request);
  await captureState(page, 'choosing', 'Which times work?');
  await pressButton(page, 'Send times');
  await captureState(page, 'choosing-invalid', page.getByRole('alert'));
  // The organizer's profile has no mornings. The page reloads itself when the search ends.
  await updateRequest({ ...options, body: { ...DINNER, participants, timeOfDay: 'morning' } });
  await openLastGuestLink(page, request);
  await captureState(page, 'no-options', 'No times on offer');
  await cancelRequest(options);
  await page.reload();
  await captureState(page, 'cancelled', 'This plan was cancelled');
  forceStatus(request, 'expired');
  await page.reload();
  await captureState(page, 'expired', 'The dates have passed');
  forceStatus(request, 'searching');
  await page.reload();
  // Status 204 cancels the automatic reload.
  await page.route(page.url(), (route) => route.fulfill({ status: 204 }));
  await captureState(page, 'searching', 'Finding times…');
});

test('the organizer’s link', async ({ page }) => {
  const maya = await createUser('Maya Chen');
  const request = await createSearchedRequest(maya);
  await scheduleBestSlot(maya, request);
  await page.goto(await loadPersonalUrl(maya, request.id));
  await captureState(page, 'attending', 'Add to calendar');
  await reopenRequest({ client: maya.client, path: { request_id: request.id }, body: {} });
  await page.reload();
  await captureState(page, 'organizing', 'No time chosen yet');
});

test('pages without a plan', async ({ page }) => {
  await page.goto(`${API_URL}/r/unknown`);
  await captureState(page, 'unknown-link', 'This link doesn’t work');
  await page.goto(`${API_URL}/get`);
  await captureState(page, 'sign-up', page.getByRole('heading'));
});
