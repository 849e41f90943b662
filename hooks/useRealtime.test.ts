import { focusManager, useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import {
  listActiveRequestsOptions,
  listCalendarConnectionsOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { createRequestSummary } from '@/test/factories/requestSummary';
import { advanceTime } from '@/test/renderApp';
import { renderAppHook } from '@/test/renderAppHook';

const request = createRequestSummary();

function useRequests() {
  return useQuery(listActiveRequestsOptions()).data;
}

test('sends the token in the first frame and not in the URL', async () => {
  const app = await renderAppHook(useRequests);

  await app.socket.connect();

  expect(app.socket.url).toBe('ws://127.0.0.1:8000/events');
  expect(app.socket.sentFrames).toEqual([{ token: app.services.tokenStore.token }]);
});

test.each(['request.updated', 'slots.ready', 'participant.responded'])(
  'refetches the requests on %s',
  async (type) => {
    const app = await renderAppHook(useRequests);
    app.api.setRoutes({ 'GET /requests': [request] });

    await app.socket.replay({ type, requestId: request.id });
    await advanceTime(10);

    expect(app.result.current).toEqual([request]);
  },
);

test('refetches the calendars on calendar.needs_reauth', async () => {
  const app = await renderAppHook(() => useQuery(listCalendarConnectionsOptions()), {
    routes: { 'GET /calendars': [] },
  });

  await app.socket.replay({ type: 'calendar.needs_reauth' });

  expect(app.api.getCalls('GET /calendars')).toHaveLength(2);
});

test('restarts a first fetch that began before the event', async () => {
  const app = await renderAppHook(useRequests, {
    routes: { 'GET /requests': () => new Promise(() => {}) },
  });
  app.api.setRoutes({ 'GET /requests': [request] });

  await app.socket.replay({ type: 'slots.ready', requestId: request.id });
  await advanceTime(10);

  expect(app.result.current).toEqual([request]);
});

test('refetches what changed while the socket was disconnected', async () => {
  const app = await renderAppHook(useRequests);
  await app.socket.disconnect();
  app.api.setRoutes({ 'GET /requests': [request] });

  await app.socket.connect();
  await advanceTime(10);

  expect(app.result.current).toEqual([request]);
});

test('refetches on return to the foreground', async () => {
  const app = await renderAppHook(useRequests);
  act(() => focusManager.setFocused(false));
  app.api.setRoutes({ 'GET /requests': [request] });

  act(() => focusManager.setFocused(true));
  await advanceTime(10);

  expect(app.result.current).toEqual([request]);
});

test('ignores an unknown event type', async () => {
  const app = await renderAppHook(useRequests);

  await app.socket.replay({ type: 'request.archived', requestId: request.id });

  expect(app.api.getCalls('GET /requests')).toHaveLength(1);
});

test('signs out and closes the socket on close code 4401', async () => {
  const app = await renderAppHook(() => null);

  await app.socket.disconnect(4401);

  expect(screen.getByText('Please sign in again.')).toBeOnTheScreen();
  expect(app.socket.isOpen).toBe(false);
});
