import { listEndedRequests } from '@/lib/api/generated';

import { setAirplaneMode, test } from '../support/fixtures';
import { signInUser } from '../support/users';
import { captureOverlay, captureState, pressButton } from './support/capture';
import { loadPersonalUrl } from './support/requests';

const MAYA_PHONE = '+12125550142';

// One test, because a second sign-in code for the same number would replace the first.
test('the demo account, which has a year of history', async ({ openApp }) => {
  const maya = await signInUser(MAYA_PHONE);
  const page = await openApp(maya);
  await captureState(page, 'home', /^Picnic/);

  const plans = [
    { name: 'request-open', card: /Dinner/, marker: 'Best time' },
    { name: 'request-invitation', card: /Study group/, marker: 'Which times work?' },
    { name: 'request-scheduled', card: /Coffee with Ana/, marker: 'It’s on' },
    { name: 'request-failed', card: /Morning hike/, marker: 'Try other dates' },
    { name: 'request-cancelled', card: /Movie night/, marker: 'This plan was cancelled' },
    { name: 'request-expired', card: /Picnic/, marker: 'This plan expired' },
    { name: 'request-past', card: /Drinks/, marker: 'It happened' },
  ];
  for (const { name, card, marker } of plans) {
    await pressButton(page, card);
    await captureState(page, name, marker);
    await pressButton(page, 'Back');
  }

  await page.getByRole('tab', { name: 'Profiles' }).click();
  await captureState(page, 'profiles', 'Default');
  await page.getByRole('tab', { name: 'Goals' }).click();
  await captureState(page, 'goals', 'Past 12 months');
  await captureOverlay(page, 'goals-history-sheet', /^Past 12 months/);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureState(page, 'settings', 'United States');
  await pressButton(page, /^Calendars/);
  await captureState(page, 'calendars', 'maya@work.example');

  await setAirplaneMode(page, true);
  for (const tab of ['Home', 'Profiles', 'Goals']) {
    await page.getByRole('tab', { name: tab }).click();
    await captureState(page, `${tab.toLowerCase()}-offline`, 'Offline.');
  }

  const { items } = (await listEndedRequests({ client: maya.client })).data;
  const pastRequest = items.find(({ title }) => title === 'Drinks')!;
  const guestPage = await openApp(null, await loadPersonalUrl(maya, pastRequest.id));
  await captureState(guestPage, 'guest-page-took-place', 'Took place');
});
