import AsyncStorage from '@react-native-async-storage/async-storage';

import { createId } from '@/test/factories/account';
import { createRequestSummary } from '@/test/factories/requestSummary';
import { advanceTime } from '@/test/renderApp';
import { renderAppHook } from '@/test/renderAppHook';

/** Refetches a list that held "Dinner", and returns the keys that are then written. */
async function listWrittenKeys(refetchedTitle: string): Promise<string[]> {
  const routes = { 'GET /requests': [createRequestSummary({ title: 'Dinner' })] };
  const app = await renderAppHook(() => null, { routes });
  await advanceTime(1000);
  const setItem = jest.mocked(AsyncStorage.setItem).mockClear();

  app.api.setRoutes({ 'GET /requests': [createRequestSummary({ title: refetchedTitle })] });
  await app.socket.replay({ type: 'request.updated', requestId: createId(201) });
  await advanceTime(1000);
  return setItem.mock.calls.map(([key]) => key);
}

test('a refetch with new data writes the cache once, and not the queue', async () => {
  expect(await listWrittenKeys('Lunch')).toEqual(['whenabouts.cache']);
});

test('a refetch with the same data writes nothing', async () => {
  expect(await listWrittenKeys('Dinner')).toEqual([]);
});
