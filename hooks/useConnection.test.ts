import { act, screen } from '@testing-library/react-native';

import { PROBE_INTERVAL_MS } from '@/lib/api/reachability';
import { advanceTime } from '@/test/renderApp';
import { renderAppHook } from '@/test/renderAppHook';

import { useIsOnline, useRequireConnection } from './useConnection';

test('is offline in airplane mode', async () => {
  const app = await renderAppHook(useIsOnline);

  await app.setOnline(false);

  expect(app.result.current).toBe(false);
});

test('is offline when only the server goes away', async () => {
  const app = await renderAppHook(useIsOnline);

  app.api.isReachable = false;
  await app.socket.disconnect();

  expect(app.result.current).toBe(false);
});

test('is online again at the first probe that the server answers', async () => {
  const app = await renderAppHook(useIsOnline);
  app.api.isReachable = false;
  await app.socket.disconnect();

  app.api.isReachable = true;
  await advanceTime(PROBE_INTERVAL_MS);

  expect(app.result.current).toBe(true);
});

test('sends no probe while online', async () => {
  const app = await renderAppHook(useIsOnline);

  await advanceTime(10 * PROBE_INTERVAL_MS);

  expect(app.api.getCalls('GET /health/live')).toEqual([]);
});

test('says that an action needs a connection', async () => {
  const app = await renderAppHook(useRequireConnection);
  await app.setOnline(false);

  act(() => expect(app.result.current('connect a calendar')).toBe(false));

  expect(screen.getByText('You need a connection to connect a calendar.')).toBeOnTheScreen();
});
