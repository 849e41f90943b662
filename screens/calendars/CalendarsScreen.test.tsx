import { screen } from '@testing-library/react-native';

import type { CalendarConnectionResponse } from '@/lib/api/generated';
import { createId } from '@/test/factories/account';
import { createCalendarConnection, createServiceInfo } from '@/test/factories/connections';
import { createErrorResponse, type FakeCall, type FakeRoutes } from '@/test/fakeApi';
import { pressControl } from '@/test/interactions';
import { OAUTH_START_ROUTES, setNextOAuthReturn } from '@/test/oauth';
import { advanceTime, renderApp } from '@/test/renderApp';

const CONNECTION = createCalendarConnection({ accountLabel: 'maya@example.com' });
const REVOKED_CONNECTION = { ...CONNECTION, status: 'needs_reauth' } as const;
const SERVER_ERROR = createErrorResponse(500, 'internal_error', 'Something broke on our side.');

async function renderCalendars(initial: CalendarConnectionResponse[], routes: FakeRoutes = {}) {
  let connections = initial;
  const storeConnection = (connection: CalendarConnectionResponse) => {
    connections = [connection];
    return connection;
  };
  const app = await renderApp('/settings/calendars', {
    routes: {
      ...OAUTH_START_ROUTES,
      'GET /service': createServiceInfo(),
      'GET /calendars': () => connections,
      'POST /calendars/oauth/google/complete': () => storeConnection(CONNECTION),
      'PATCH /calendars/{id}': ({ body }: FakeCall) =>
        storeConnection({ ...connections[0], ...body }),
      'DELETE /calendars/{id}': () => {
        connections = [];
        return null;
      },
      ...routes,
    },
  });
  return { ...app, storeConnection };
}

const openConnectionSheet = () => pressControl(/^maya@example.com/);

describe('list', () => {
  test('groups the accounts by provider', async () => {
    const outlook = { id: createId(602), provider: 'outlook', accountLabel: 'work' } as const;

    await renderCalendars([createCalendarConnection(outlook), CONNECTION]);

    const texts = screen.getAllByText(/^(Google|Outlook|work|maya@example.com)$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Google',
      'maya@example.com',
      'Outlook',
      'work',
    ]);
  });

  test('updates the time since the last sync', async () => {
    await renderCalendars([createCalendarConnection({ lastSyncAt: '2027-03-10T13:58:00Z' })]);

    await advanceTime(61_000);

    expect(screen.getByText('1 calendar · Synced 3 min ago')).toBeOnTheScreen();
  });

  test('says that the last sync failed', async () => {
    await renderCalendars([createCalendarConnection({ lastSyncFailed: true })]);

    expect(screen.getByText('Couldn’t sync')).toBeOnTheScreen();
  });

  test('polls until a sync has finished', async () => {
    const app = await renderCalendars([createCalendarConnection({ status: 'syncing' })]);
    await screen.findByText(/Syncing…/);

    app.storeConnection(CONNECTION);

    expect(await screen.findByText(/Synced 2 min ago/)).toBeOnTheScreen();
  });

  test('excludes an account with its toggle', async () => {
    const app = await renderCalendars([CONNECTION]);

    await pressControl('Include maya@example.com', 'switch');

    expect(app.api.getCalls('PATCH /calendars/{id}')[0].body).toEqual({ included: false });
    expect(screen.getByText('1 calendar · Not included')).toBeOnTheScreen();
  });

  test('reverts the toggle if the change fails', async () => {
    const app = await renderCalendars([CONNECTION]);
    app.api.isReachable = false;

    await pressControl('Include maya@example.com', 'switch');

    expect(screen.getByRole('switch', { name: 'Include maya@example.com' })).toBeChecked();
    expect(screen.getByText('You’re offline. Try again when you’re connected.')).toBeOnTheScreen();
  });
});

describe('connecting', () => {
  test('adds an account with the time zone of the device', async () => {
    const app = await renderCalendars([]);
    setNextOAuthReturn(app.services);

    await pressControl('Add calendar');
    await pressControl('Connect Google');

    const { body } = app.api.getCalls('POST /calendars/oauth/google/complete')[0];
    expect(body.timeZone).toBe('America/New_York');
    expect(screen.getByText('maya@example.com')).toBeOnTheScreen();
  });

  test('does not offer a provider that the server lacks', async () => {
    await renderCalendars([], {
      'GET /service': createServiceInfo({ calendarProviders: ['google'] }),
    });

    await pressControl('Add calendar');

    expect(await screen.findByText('Unavailable right now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect Outlook' })).toBeNull();
  });

  test('needs a connection', async () => {
    const app = await renderCalendars([]);
    await app.setOnline(false);

    await pressControl('Add calendar');

    expect(screen.getByText('You need a connection to add a calendar.')).toBeOnTheScreen();
  });

  test('acceptance 11: shows "Reconnect needed" after a sync with revoked access', async () => {
    await renderCalendars([CONNECTION], { 'POST /calendars/{id}/sync': REVOKED_CONNECTION });
    await openConnectionSheet();

    await pressControl('Sync now');
    await pressControl('Close');

    expect(screen.getByText('Reconnect needed')).toBeOnTheScreen();
  });

  test('repairs a revoked account with Reconnect', async () => {
    const app = await renderCalendars([REVOKED_CONNECTION]);
    setNextOAuthReturn(app.services);

    await pressControl('Reconnect maya@example.com');

    expect(screen.getByRole('switch', { name: 'Include maya@example.com' })).toBeChecked();
    expect(screen.queryByText('Reconnect needed')).toBeNull();
  });
});

describe('account sheet', () => {
  test('adds a calendar of the account', async () => {
    const app = await renderCalendars([createCalendarConnection({ calendarIds: ['personal'] })]);
    await openConnectionSheet();

    await pressControl('Running club', 'checkbox');

    const { body } = app.api.getCalls('PATCH /calendars/{id}')[0];
    expect(body).toEqual({ calendarIds: ['personal', 'running'] });
  });

  test('keeps the last calendar selected', async () => {
    await renderCalendars([createCalendarConnection({ calendarIds: ['personal'] })]);
    await openConnectionSheet();

    await pressControl('Personal', 'checkbox');

    expect(screen.getByText(/Keep at least one calendar/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Personal' })).toBeChecked();
  });

  test('shows why a sync was refused', async () => {
    await renderCalendars([CONNECTION], {
      'POST /calendars/{id}/sync': createErrorResponse(429, 'rate_limited', 'Just synced.'),
    });
    await openConnectionSheet();

    await pressControl('Sync now');

    expect(screen.getByText('Just synced.')).toBeOnTheScreen();
  });

  test('removes the account after a confirmation', async () => {
    await renderCalendars([CONNECTION]);
    await openConnectionSheet();

    await pressControl('Remove');
    await pressControl('Remove calendar');

    expect(screen.getByText('No calendars yet')).toBeOnTheScreen();
  });

  test('shows why the removal failed', async () => {
    await renderCalendars([CONNECTION], { 'DELETE /calendars/{id}': SERVER_ERROR });
    await openConnectionSheet();

    await pressControl('Remove');
    await pressControl('Remove calendar');

    expect(screen.getByText('Something broke on our side.')).toBeOnTheScreen();
  });
});
