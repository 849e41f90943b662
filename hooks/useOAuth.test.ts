import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createCalendarConnection, createChannels } from '@/test/factories/connections';
import { createErrorResponse } from '@/test/fakeApi';
import { pressControl } from '@/test/interactions';
import { AUTHORIZATION_URL, OAUTH_START_ROUTES, setNextOAuthReturn } from '@/test/oauth';
import { renderApp } from '@/test/renderApp';
import { renderOnboarding } from '@/test/renderOnboarding';

const START_ROUTE = 'POST /calendars/oauth/{provider}/start';
const COMPLETE_ROUTE = 'POST /calendars/oauth/{provider}/complete';

function renderRevokedCalendar(completionResponse: object = createCalendarConnection()) {
  return renderApp('/settings/calendars', {
    routes: {
      ...OAUTH_START_ROUTES,
      'GET /calendars': [createCalendarConnection({ status: 'needs_reauth' })],
      [COMPLETE_ROUTE]: completionResponse,
    },
  });
}

const startAuthorization = () => pressControl('Reconnect maya@example.com');

test('opens the consent page that the server built for the return URL', async () => {
  const app = await renderRevokedCalendar();

  await startAuthorization();

  expect(app.api.getCalls(START_ROUTE)[0].body).toEqual({ returnUrl: 'whenabouts://oauth' });
  expect(app.services.authBrowser.openAuthSession).toHaveBeenCalledWith(AUTHORIZATION_URL);
});

test('ends silently if the browser is closed', async () => {
  const app = await renderRevokedCalendar();

  await startAuthorization();

  expect(app.api.getCalls(COMPLETE_ROUTE)).toEqual([]);
  expect(screen.queryByText('We couldn’t connect Google')).toBeNull();
});

test.each([
  ['access_denied', /Access wasn’t allowed/],
  ['server_error', /Google couldn’t finish connecting/],
])('explains the provider error %s', async (error, expected) => {
  const app = await renderRevokedCalendar();
  setNextOAuthReturn(app.services, `state=s1&error=${error}`);

  await startAuthorization();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('explains a grant that lacks a scope', async () => {
  const message = 'Connect again and allow each permission.';
  const app = await renderRevokedCalendar(
    createErrorResponse(422, 'calendar_permission_missing', message),
  );
  setNextOAuthReturn(app.services);

  await startAuthorization();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('starts a new attempt on "Try again"', async () => {
  const app = await renderRevokedCalendar();
  setNextOAuthReturn(app.services, 'state=s1&error=access_denied');
  await startAuthorization();
  setNextOAuthReturn(app.services, 'state=s2&code=c2');

  await pressControl('Try again');

  expect(app.api.getCalls(COMPLETE_ROUTE)[0].body).toMatchObject({ state: 's2', code: 'c2' });
});

test('opens no browser while offline', async () => {
  const app = await renderRevokedCalendar();
  await app.setOnline(false);

  await startAuthorization();

  expect(screen.getByText('You need a connection to connect Google.')).toBeOnTheScreen();
  expect(app.services.authBrowser.openAuthSession).not.toHaveBeenCalled();
});

test('returns to the same screen if the return URL also arrives as a deep link', async () => {
  await renderRevokedCalendar();

  act(() => router.navigate('/oauth?state=s1&code=c1'));

  expect(await screen.findByText('Reconnect needed')).toBeOnTheScreen();
});

test('sends the grant once if the return URL also arrives as a deep link', async () => {
  const app = await renderRevokedCalendar(new Promise(() => {}));
  setNextOAuthReturn(app.services, 'state=s1&code=c1');
  await startAuthorization();

  await act(async () => router.navigate('/oauth?state=s1&code=c1'));

  expect(app.api.getCalls(COMPLETE_ROUTE)).toHaveLength(1);
});

describe('after the process was ended on the consent page', () => {
  test('the return URL connects the calendar', async () => {
    const app = await renderRevokedCalendar();
    app.services.authBrowser.openAuthSession.mockReturnValue(new Promise(() => {}));
    await startAuthorization();

    await app.restart('/oauth?state=s1&code=c1');

    expect(app.api.getCalls(COMPLETE_ROUTE)).toMatchObject([
      { params: { provider: 'google' }, body: { state: 's1', code: 'c1' } },
    ]);
  });

  test('the return URL resumes onboarding with the channel connected', async () => {
    const channels = createChannels({ connected: ['slack'] });
    const app = await renderOnboarding({ 'POST /channels/slack/link': channels });
    app.services.authBrowser.openAuthSession.mockReturnValue(new Promise(() => {}));
    await pressControl('Connect Slack');

    await app.restart('/oauth?state=s1&code=c1');

    expect(await screen.findByRole('checkbox', { name: /Slack/ })).toBeChecked();
  });
});

test('opens Home if the return URL launches the app', async () => {
  await renderApp('/oauth?state=s1&code=c1');

  expect(await screen.findByText('Hi, Maya')).toBeOnTheScreen();
});
