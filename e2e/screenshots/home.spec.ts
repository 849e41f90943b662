import { setAirplaneMode, test } from '../support/fixtures';
import { submitRequestForm } from '../support/requestForm';
import { createUser } from '../support/users';
import { captureState, pressButton } from './support/capture';
import {
  createLargeRequest,
  createSearchedRequest,
  LONG_NAME,
  LONG_TEXTS,
  scheduleBestSlot,
} from './support/requests';
import { patchResponses } from './support/responses';

test('empty, queued and refused', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  const page = await openApp(maya);
  await captureState(page, 'empty', 'Open Messages');
  await setAirplaneMode(page, true);
  await captureState(page, 'empty-offline', 'Offline.');
  // The server refuses a request whose only invitee is its organizer.
  await submitRequestForm(page, 'Game night', [maya]);
  await captureState(page, 'queued-request', 'Your plan is saved on this phone');
  await pressButton(page, 'Back');
  await captureState(page, 'queued', 'Waiting to send');
  await setAirplaneMode(page, false);
  await captureState(page, 'refusal-dialog', 'We couldn’t create');
  await page.getByRole('dialog').getByRole('button').first().click();
  await captureState(page, 'refused-draft', 'Here’s what you typed');
});

test('searching', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  await createSearchedRequest(maya);
  const page = await openApp(maya, 'about:blank');
  await patchResponses(page, '/requests', { status: 'searching' });
  await page.goto('/');
  await captureState(page, 'searching', 'Finding times');
});

test('long texts and 21 participants', async ({ openApp }) => {
  const organizer = await createUser(LONG_NAME);
  const sam = await createUser('Sam Rivera');
  await scheduleBestSlot(organizer, await createLargeRequest(organizer, sam));
  await scheduleBestSlot(organizer, await createLargeRequest(organizer, sam));
  await createLargeRequest(organizer, sam);
  await captureState(await openApp(organizer), 'long', LONG_TEXTS.title);
});
