import { onlineManager } from '@tanstack/react-query';

import { createAccount } from '@/test/factories/account';
import { API_URL, createErrorResponse, FakeApi, TIMEOUT } from '@/test/fakeApi';

import { configureApiClient, setApiCredentials } from './client';
import { getAccount } from './generated';
import { client } from './generated/client.gen';

const onUnauthorized = jest.fn();
let api: FakeApi;

beforeEach(() => {
  api = new FakeApi();
  onUnauthorized.mockClear();
  configureApiClient(API_URL);
  client.setConfig({ adapter: api.adapter });
  setApiCredentials({ token: 'first', userId: 'maya', onUnauthorized });
});

test('sends the token as a bearer header', async () => {
  api.setRoutes({ 'GET /account': createAccount() });

  await getAccount();

  expect(api.getCalls('GET /account')[0].authorization).toBe('Bearer first');
});

test('retries a call that times out', async () => {
  const account = createAccount();
  api.setRoutes({
    'GET /account': jest.fn().mockReturnValueOnce(TIMEOUT).mockReturnValue(account),
  });

  expect((await getAccount()).data).toEqual(account);
});

test('goes offline after the second timeout', async () => {
  api.setRoutes({ 'GET /account': TIMEOUT });

  await expect(getAccount()).rejects.toMatchObject({ code: 'unreachable' });

  expect(api.getCalls('GET /account')).toHaveLength(2);
  expect(onlineManager.isOnline()).toBe(false);
});

test('does not retry with the token of an account that signed in meanwhile', async () => {
  api.setRoutes({
    'GET /account': () => {
      setApiCredentials({ token: 'second', userId: 'sam', onUnauthorized });
      return TIMEOUT;
    },
  });

  await getAccount({ throwOnError: false });

  expect(api.getCalls('GET /account')[1].authorization).toBe('Bearer first');
});

test('ignores a 401 for a token that has been replaced', async () => {
  api.setRoutes({
    'GET /account': () => {
      setApiCredentials({ token: 'second', userId: 'sam', onUnauthorized });
      return createErrorResponse(401, 'unauthenticated', 'Sign in again.');
    },
  });

  await getAccount({ throwOnError: false });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('delivers a response that arrives after the token was renewed', async () => {
  const account = createAccount();
  api.setRoutes({
    'GET /account': () => {
      setApiCredentials({ token: 'renewed', userId: 'maya', onUnauthorized });
      return account;
    },
  });

  expect((await getAccount()).data).toEqual(account);
});

test('stays online when the API itself answers 503', async () => {
  api.setRoutes({ 'GET /account': createErrorResponse(503, 'unavailable', 'Try later.') });

  await expect(getAccount()).rejects.toMatchObject({ status: 503, message: 'Try later.' });

  expect(onlineManager.isOnline()).toBe(true);
});

test('rejects a response that does not match the schema', async () => {
  api.setRoutes({ 'GET /account': { id: 'not a UUID' } });

  await expect(getAccount()).rejects.toMatchObject({ name: 'ZodError' });
});
