import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSession } from '@/contexts/SessionContext';
import { queuedMutations } from '@/hooks/queuedMutations';
import { useQueuedMutation, useQueuedVariables } from '@/hooks/useQueuedMutation';
import { createAccount, createId, createToken } from '@/test/factories/account';
import { createErrorResponse, LOST_RESPONSE } from '@/test/fakeApi';
import { advanceTime } from '@/test/renderApp';
import { renderAppHook } from '@/test/renderAppHook';

import { type Account, updateAccount } from './api/generated';
import { defineQueuedMutation } from './mutationQueue';

const ROUTE = 'PATCH /account';
const SUCCESS = createAccount();
const REFUSAL = createErrorResponse(422, 'invalid', 'Names can’t hold links.');
const SERVER_ERROR = createErrorResponse(500, 'internal', 'Our fault.');

const onSuccess = jest.fn();
const renameMutation = defineQueuedMutation({
  name: 'rename',
  send: async (body: { displayName: string }) => (await updateAccount({ body })).data,
  onSuccess,
  describeRefusal: ({ displayName }) => ({
    title: `Couldn’t rename to ${displayName}`,
    recovery: { label: 'Edit', href: '/requests/new' },
  }),
});
queuedMutations.push(renameMutation);

function useQueue() {
  return {
    ...useQueuedMutation(renameMutation),
    ...useSession(),
    queuedNames: useQueuedVariables(renameMutation).map((body) => body.displayName),
  };
}

/** The server answers with `responses` in turn, and then with success. */
async function renderQueue(...responses: unknown[]) {
  const routes = { [ROUTE]: () => responses.shift() ?? SUCCESS };
  const app = await renderAppHook(useQueue, { routes });
  return {
    ...app,
    getSentNames: () => app.api.getCalls(ROUTE).map((call) => call.body.displayName),
    async submitName(displayName: string) {
      const outcome = app.result.current.submit({ displayName }).catch((error) => error);
      await advanceTime(10);
      return outcome;
    },
    async reconnect() {
      await app.setOnline(true);
      await advanceTime(100);
    },
  };
}

beforeEach(() => onSuccess.mockClear());

test('returns the result of a write that succeeds at once', async () => {
  const app = await renderQueue();

  expect(await app.submitName('Ana')).toEqual({ status: 'sent', result: SUCCESS });
});

test('leaves an immediate refusal to the caller', async () => {
  const app = await renderQueue(REFUSAL);

  expect(await app.submitName('Ana')).toMatchObject({ status: 422 });
  expect(screen.queryByText('Couldn’t rename to Ana')).toBeNull();
});

test('reports an offline write as queued', async () => {
  const app = await renderQueue();
  await app.setOnline(false);

  expect(await app.submitName('Ana')).toEqual({ status: 'queued' });
  expect(app.result.current.queuedNames).toEqual(['Ana']);
});

test('replays writes once and in order after an offline restart', async () => {
  const app = await renderQueue();
  await app.setOnline(false);
  await app.submitName('Ana');
  await app.submitName('Lee');

  await app.restart();
  await app.reconnect();
  await app.restart();

  expect(app.getSentNames()).toEqual(['Ana', 'Lee']);
});

test('runs onSuccess for a restored write', async () => {
  const app = await renderQueue();
  await app.setOnline(false);
  await app.submitName('Ana');

  await app.restart();
  await app.reconnect();

  expect(onSuccess.mock.calls).toEqual([[expect.anything(), SUCCESS]]);
});

test('keeps a write queued for a year', async () => {
  const app = await renderQueue();
  await app.setOnline(false);
  await app.submitName('Ana');

  jest.setSystemTime(new Date('2028-03-10T14:00:00Z'));
  await app.restart();

  expect(app.result.current.queuedNames).toEqual(['Ana']);
});

test('resends a write that was in flight when the app was closed', async () => {
  const app = await renderQueue(new Promise(() => {}));
  void app.result.current.submit({ displayName: 'Ana' });

  await app.restart();

  expect(app.getSentNames()).toEqual(['Ana', 'Ana']);
  expect(app.result.current.queuedNames).toEqual([]);
});

test.each([
  ['a lost response', LOST_RESPONSE],
  ['a server error', SERVER_ERROR],
])('retries after %s before it sends the next write', async (_description, failure) => {
  const app = await renderQueue(failure);

  await app.submitName('Ana');
  await app.submitName('Lee');
  await advanceTime(5000);

  expect(app.getSentNames()).toEqual(['Ana', 'Ana', 'Lee']);
});

test('drops a refused write and sends the next one', async () => {
  const app = await renderQueue(REFUSAL);
  await app.setOnline(false);
  await app.submitName('Ana');
  await app.submitName('Lee');

  await app.reconnect();
  await app.restart();

  expect(app.getSentNames()).toEqual(['Ana', 'Lee']);
});

describe('a write that is refused after it was queued', () => {
  async function renderRefusal() {
    const app = await renderQueue(REFUSAL);
    await app.setOnline(false);
    await app.submitName('Ana');
    await app.reconnect();
    return app;
  }

  test('is reported with its reason, also after a restart', async () => {
    const app = await renderRefusal();

    await app.restart();

    expect(screen.getByText('Couldn’t rename to Ana')).toBeOnTheScreen();
    expect(screen.getByText('Names can’t hold links.')).toBeOnTheScreen();
  });

  test('opens its recovery route', async () => {
    await renderRefusal();

    fireEvent.press(screen.getByRole('button', { name: 'Edit' }));

    expect(await screen.findByText('Route requests/new')).toBeOnTheScreen();
  });

  test('is not reported again once dismissed', async () => {
    const app = await renderRefusal();

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    await app.restart();

    expect(screen.queryByText('Couldn’t rename to Ana')).toBeNull();
  });
});

describe('writes that are waiting when the server refuses the token', () => {
  async function renderExpiredSession() {
    const app = await renderQueue(createErrorResponse(401, 'unauthenticated', 'Sign in.'));
    await app.setOnline(false);
    await app.submitName('Ana');
    await app.submitName('Lee');
    await app.reconnect();
    return {
      ...app,
      async signIn(account: Account) {
        await act(() => app.result.current.signIn({ token: createToken(account.id), account }));
        await advanceTime(100);
      },
    };
  }

  test('are counted in the message', async () => {
    await renderExpiredSession();

    expect(screen.getByText('Please sign in again to send your 2 changes.')).toBeOnTheScreen();
  });

  test('are sent in order when the same account signs in', async () => {
    const app = await renderExpiredSession();
    await app.restart();

    await app.signIn(createAccount());

    expect(app.getSentNames()).toEqual(['Ana', 'Ana', 'Lee']);
  });

  test('are discarded when another account signs in', async () => {
    const app = await renderExpiredSession();

    await app.signIn(createAccount({ id: createId(2) }));

    expect(app.getSentNames()).toEqual(['Ana']);
    expect(await AsyncStorage.getItem('whenabouts.queue')).toBeNull();
  });
});

test('does not retry a write under the account that signs in next', async () => {
  const app = await renderQueue(SERVER_ERROR);
  const account = createAccount({ id: createId(2) });
  await app.submitName('Ana');

  await act(() => app.result.current.signOut());
  await act(() => app.result.current.signIn({ token: createToken(account.id), account }));
  await advanceTime(5000);

  expect(app.getSentNames()).toEqual(['Ana']);
});

test('does not restore the queue of another account', async () => {
  const app = await renderQueue();
  await app.setOnline(false);
  await app.submitName('Ana');

  app.services.tokenStore.token = createToken(createId(2));
  await app.restart();
  await app.reconnect();

  expect(app.getSentNames()).toEqual([]);
});

test('does not persist the token with a failed attempt', async () => {
  const app = await renderQueue(SERVER_ERROR);

  await app.submitName('Ana');

  const storedQueue = await AsyncStorage.getItem('whenabouts.queue');
  expect(storedQueue).toContain('Our fault.');
  expect(storedQueue).not.toContain(app.services.tokenStore.token);
});
