import { screen, waitFor } from '@testing-library/react-native';

import { createAccount, createToken } from '@/test/factories/account';
import { createCalendarConnection, createServiceInfo } from '@/test/factories/connections';
import { createScheduledDetail } from '@/test/factories/requestDetail';
import { createErrorResponse } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';
import { renderRequest } from '@/test/renderRequest';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';
const TOKEN_REFUSED_CLOSE_CODE = 4401;
const PENDING_ACCOUNT = createAccount({ erasureDate: '2027-04-09T14:00:00Z' });

function createDelayedRoute(body: object, delayMs: number) {
  return () => new Promise((resolve) => setTimeout(() => resolve(body), delayMs));
}

async function openDeletion() {
  const app = await renderApp('/settings', { routes: { 'DELETE /account': PENDING_ACCOUNT } });
  await pressControl('Delete my data');
  return app;
}

test('acceptance 12: typing DELETE signs out, and the next sign-in shows the notice', async () => {
  const app = await openDeletion();

  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressControl('Delete my data');
  expect(app.services.tokenStore.token).toBeNull();

  app.api.setRoutes({
    'GET /account': PENDING_ACCOUNT,
    'POST /auth/code': { destination: '+12125550142', expiresAt: '2027-03-10T14:10:00Z' },
    'POST /auth/verify': { token: createToken(PENDING_ACCOUNT.id), account: PENDING_ACCOUNT },
  });
  await enterText('Phone number', '2125550142');
  await pressControl('Send me a code');
  await enterText('6-digit code', '123456');
  expect(await screen.findByText('Deletion pending')).toBeVisible();
  expect(screen.getByText('Friday, April 9, 2027')).toBeVisible();
});

test('the sign-in form appears if the socket is refused before the response arrives', async () => {
  const app = await openDeletion();
  app.api.setRoutes({
    'DELETE /account': createDelayedRoute(PENDING_ACCOUNT, 1000),
    'GET /service': createDelayedRoute(createServiceInfo(), 2000),
  });
  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressControl('Delete my data');

  await app.socket.disconnect(TOKEN_REFUSED_CLOSE_CODE);
  await advanceTime(3000);

  expect(await screen.findByLabelText('Phone number')).toBeVisible();
});

test('deletion removes an upcoming meeting from the device’s calendar', async () => {
  const app = await renderRequest(createScheduledDetail(), {
    route: '/settings/delete',
    routes: { 'GET /calendars': [createCalendarConnection()], 'DELETE /account': PENDING_ACCOUNT },
  });
  await waitFor(() => expect(app.services.calendar.events.size).toBe(1));

  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressControl('Delete my data');

  expect(app.services.calendar.events.size).toBe(0);
});

test.each(['', 'DELET', 'yes'])('the confirmation %j keeps the button disabled', async (text) => {
  await openDeletion();

  await enterText(CONFIRMATION_LABEL, text);

  expect(screen.getByRole('button', { name: 'Delete my data' })).toBeDisabled();
});

test('the confirmation ignores case and surrounding spaces', async () => {
  const app = await openDeletion();

  await enterText(CONFIRMATION_LABEL, 'Delete ');
  await pressControl('Delete my data');

  expect(app.api.getCalls('DELETE /account')).toHaveLength(1);
});

test('a failed deletion is shown and keeps the session', async () => {
  const app = await openDeletion();
  app.api.setRoutes({ 'DELETE /account': createErrorResponse(500, 'internal', 'Try again.') });

  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressControl('Delete my data');

  expect(screen.getByText('Try again.')).toBeVisible();
  expect(app.services.tokenStore.token).not.toBeNull();
});

test('Keep my account opens the app again', async () => {
  const app = await renderApp('/', { account: PENDING_ACCOUNT });
  app.api.setRoutes({ 'POST /account/keep': createAccount(), 'GET /account': createAccount() });

  await pressControl('Keep my account');

  expect(await screen.findByText('Hi, Maya')).toBeVisible();
});

test('keeping the account offline says why it failed', async () => {
  const app = await renderApp('/', { account: PENDING_ACCOUNT });
  await app.setOnline(false);

  await pressControl('Keep my account');

  expect(screen.getByText(/^You’re offline/)).toBeVisible();
});
