import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createRequestSummary } from '@/test/factories/requestSummary';
import { pressControl } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';

const CACHE_KEY = 'whenabouts.cache';

// React logs the error that its boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

test('"Try again" recovers from stored data that cannot be rendered', async () => {
  const routes = { 'GET /requests': [createRequestSummary({ title: 'Dinner' })] };
  const app = await renderApp('/', { routes });
  await advanceTime(1000);
  const storedCache = (await AsyncStorage.getItem(CACHE_KEY))!;
  await AsyncStorage.setItem(CACHE_KEY, storedCache.replace('"Dinner"', 'null'));
  await app.restart();
  await screen.findByText('Something went wrong');

  await pressControl('Try again');

  expect(await screen.findByText('Dinner')).toBeVisible();
});
