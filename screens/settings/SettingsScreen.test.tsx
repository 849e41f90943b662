import { screen } from '@testing-library/react-native';

import { createId } from '@/test/factories/account';
import { createCalendarConnection, createChannels } from '@/test/factories/connections';
import { pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

test('the Channels row names the connected channels', async () => {
  const channels = createChannels({ connected: ['sms', 'slack'] });
  await renderApp('/settings', { routes: { 'GET /channels': channels } });

  expect(await screen.findByText('Text messages, Slack')).toBeVisible();
});

test('the Calendars row counts the connections', async () => {
  const connections = [601, 602].map((index) => createCalendarConnection({ id: createId(index) }));
  await renderApp('/settings', { routes: { 'GET /calendars': connections } });

  expect(await screen.findByText('2 connected')).toBeVisible();
});

test('the Calendars row says when a calendar needs reconnecting', async () => {
  const connection = createCalendarConnection({ status: 'needs_reauth' });
  await renderApp('/settings', { routes: { 'GET /calendars': [connection] } });

  expect(await screen.findByRole('button', { name: 'Calendars' })).toHaveTextContent(/Reconnect/);
});

test('Settings says that the app is free', async () => {
  await renderApp('/settings');

  expect(await screen.findByText('Whenabouts is free')).toBeVisible();
});

test('signing out opens Welcome', async () => {
  await renderApp('/settings');

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeVisible();
});
