import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { useSession } from '@/contexts/SessionContext';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateAccount } from '@/hooks/useAccountChanges';
import { createAccount, createId, createToken } from '@/test/factories/account';
import { createErrorResponse } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';
import { advanceTime } from '@/test/renderApp';
import { renderAppHook } from '@/test/renderAppHook';

const account = createAccount();

function useSessionAndAccount() {
  return { ...useSession(), accountQuery: useAccount(), accountUpdate: useUpdateAccount() };
}

async function renderWithToken(token: string, routes = {}) {
  const services = createFakeServices();
  services.tokenStore.token = token;
  return renderAppHook(useSessionAndAccount, { services, routes });
}

test('keeps the session across a restart after signing in', async () => {
  const app = await renderAppHook(useSessionAndAccount, {
    account: null,
    routes: { 'GET /account': account },
  });

  await act(() => app.result.current.signIn({ token: createToken(account.id), account }));
  await app.restart();

  expect(app.result.current.status).toBe('signedIn');
});

test('revokes the token on the server at sign-out', async () => {
  const token = createToken(account.id);
  const app = await renderWithToken(token);

  await act(() => app.result.current.signOut());

  expect(app.api.getCalls('POST /auth/signout')).toMatchObject([
    { authorization: `Bearer ${token}` },
  ]);
});

test('leaves nothing of the account on the device after an offline sign-out', async () => {
  const app = await renderAppHook(useSessionAndAccount);
  await app.setOnline(false);

  await act(() => app.result.current.signOut());
  await advanceTime(1000);

  expect(app.services.tokenStore.token).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('signs out and says so when the server refuses the token', async () => {
  const routes = { 'GET /account': createErrorResponse(401, 'unauthenticated', 'No.') };

  const app = await renderAppHook(useSessionAndAccount, { routes });

  expect(app.result.current.status).toBe('signedOut');
  expect(screen.getByText('Please sign in again.')).toBeOnTheScreen();
});

test('starts signed out when the stored token is not a JWT', async () => {
  const app = await renderWithToken('corrupt');

  expect(app.result.current.status).toBe('signedOut');
});

test('renews a token that is past half of its lifetime', async () => {
  const renewedToken = createToken(account.id);

  const app = await renderWithToken(createToken(account.id, { ageDays: 16 }), {
    'POST /auth/renew': { token: renewedToken },
  });

  expect(app.services.tokenStore.token).toBe(renewedToken);
});

test('renews a token that became due while the app was in the background', async () => {
  const app = await renderWithToken(createToken(account.id, { ageDays: 14 }));
  expect(app.api.getCalls('POST /auth/renew')).toHaveLength(0);

  act(() => focusManager.setFocused(false));
  jest.setSystemTime(new Date('2027-03-12T14:00:00Z'));
  await act(async () => focusManager.setFocused(true));

  expect(app.api.getCalls('POST /auth/renew')).toHaveLength(1);
});

test('does not restore the cache of another account', async () => {
  const app = await renderAppHook(useSessionAndAccount);
  await app.setOnline(false);

  app.services.tokenStore.token = createToken(createId(2));
  await app.restart();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('does not cache a late response under the account that has signed in since', async () => {
  const nextAccount = createAccount({ id: createId(2), displayName: 'Sam Rivera' });
  const respondLate = () => new Promise((resolve) => setTimeout(resolve, 5000, account));
  const app = await renderAppHook(useSessionAndAccount, {
    routes: { 'PATCH /account': respondLate },
  });
  await act(async () => app.result.current.accountUpdate.mutate({ displayName: 'Maya' }));
  await act(() => app.result.current.signOut());
  const session = { token: createToken(nextAccount.id), account: nextAccount };
  await act(() => app.result.current.signIn(session));

  await advanceTime(6000);

  expect(app.result.current.accountQuery.data).toEqual(nextAccount);
});

test('restores a cache of any age, even after a failed refetch', async () => {
  const app = await renderAppHook(useSessionAndAccount);
  app.api.setRoutes({ 'GET /account': createErrorResponse(429, 'rate_limited', 'Slow down.') });
  await act(() => app.result.current.accountQuery.refetch());
  await advanceTime(1000);
  await app.setOnline(false);

  jest.setSystemTime(new Date('2028-03-10T14:00:00Z'));
  await app.restart();

  expect(app.result.current.accountQuery.data).toEqual(account);
});
