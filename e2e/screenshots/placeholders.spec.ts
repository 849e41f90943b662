import { setAirplaneMode, test } from '../support/fixtures';
import { createUser } from '../support/users';
import { captureState, pressButton } from './support/capture';
import { createSearchedRequest } from './support/requests';
import { failResponses, holdResponses } from './support/responses';

const REQUEST_PATH = '/requests/00000000-0000-4000-8000-000000000000';
const SCREENS = [
  { name: 'home', route: '/', apiPath: '/requests' },
  { name: 'request', route: REQUEST_PATH, apiPath: REQUEST_PATH },
  { name: 'profiles', route: '/profiles', apiPath: '/profiles' },
  { name: 'goals', route: '/goals', apiPath: '/goals' },
  { name: 'channels', route: '/settings/channels', apiPath: '/channels' },
  { name: 'calendars', route: '/settings/calendars', apiPath: '/calendars' },
  { name: 'people', route: '/settings/people', apiPath: '/contacts' },
];

for (const { name, route, apiPath } of SCREENS) {
  test(`${name} without data`, async ({ openApp }) => {
    const page = await openApp(await createUser('Maya Chen'), 'about:blank');
    await holdResponses(page, apiPath);
    await page.goto(route);
    // The account loads first, behind a placeholder without navigation.
    await page
      .getByRole('tab')
      .or(page.getByRole('button', { name: 'Back' }))
      .first()
      .waitFor();
    await captureState(page, `${name}-loading`, page.getByRole('progressbar', { name: 'Loading' }));
    await failResponses(page, apiPath);
    await page.reload();
    await captureState(page, `${name}-error`, 'That didn’t load');
    await setAirplaneMode(page, true);
    await captureState(page, `${name}-offline`, 'No connection');
  });
}

test('missing pages', async ({ openApp }) => {
  const page = await openApp(await createUser('Maya Chen'), '/missing');
  await captureState(page, 'unknown-route', 'There’s nothing here');
  await page.goto(REQUEST_PATH);
  await captureState(page, 'unknown-request', 'We couldn’t find that plan');
  await page.goto('/profiles/missing');
  await captureState(page, 'unknown-profile', 'This profile is gone');
});

test('a rendering error', async ({ openApp }) => {
  const maya = await createUser('Maya Chen');
  await createSearchedRequest(maya);
  const page = await openApp(maya);
  await page.waitForFunction(() => localStorage.getItem('whenabouts.cache')?.includes('"Dinner"'));
  await page.addInitScript(() => {
    const storedCache = localStorage.getItem('whenabouts.cache')!;
    localStorage.setItem('whenabouts.cache', storedCache.replaceAll('"Dinner"', 'null'));
    // React logs the error that its boundary catches.
    console.error = () => {};
  });
  await page.reload();
  await captureState(page, 'crash', 'Something went wrong');
  await pressButton(page, 'Try again');
  await page.getByRole('button', { name: /Dinner/ }).waitFor();
});
