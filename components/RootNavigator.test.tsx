import { screen } from '@testing-library/react-native';

import { createStubScreens } from '@/test/createStubScreens';
import { createAccount } from '@/test/factories/account';
import { createErrorResponse } from '@/test/fakeApi';
import { renderApp } from '@/test/renderApp';

const screens = createStubScreens(
  '(tabs)/index',
  '(tabs)/goals',
  'welcome',
  'deletion-pending',
  'onboarding',
);

test('opens Welcome while signed out', async () => {
  await renderApp('/goals', { account: null, screens });

  expect(screen.getByText('Route welcome')).toBeOnTheScreen();
});

test('opens onboarding for an account that has not finished it', async () => {
  await renderApp('/', { account: createAccount({ isOnboarded: false }), screens });

  expect(screen.getByText('Route onboarding')).toBeOnTheScreen();
});

test('opens the deletion notice for an account with an erasure date', async () => {
  const account = createAccount({ erasureDate: '2027-04-09T14:00:00Z' });

  await renderApp('/', { account, screens });

  expect(screen.getByText('Route deletion-pending')).toBeOnTheScreen();
});

test('keeps a deep link while the account loads', async () => {
  await renderApp('/goals', { screens });

  expect(screen.getByText('Route (tabs)/goals')).toBeOnTheScreen();
});

test('opens the tabs from the cached account after an offline restart', async () => {
  const app = await renderApp('/', { screens });

  await app.setOnline(false);
  await app.restart();

  expect(screen.getByText('Route (tabs)/index')).toBeOnTheScreen();
});

test('offers a retry when the account cannot be loaded', async () => {
  const routes = { 'GET /account': createErrorResponse(500, 'internal', 'Our fault.') };

  await renderApp('/', { routes, screens });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('shows the not-found screen for an unknown route', async () => {
  await renderApp('/unknown', { screens });

  expect(screen.getByText('There’s nothing here')).toBeOnTheScreen();
});
