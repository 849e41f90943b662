import { screen } from '@testing-library/react-native';

import { createAccount } from '@/test/factories/account';
import { createChannels } from '@/test/factories/connections';
import { enterText, pressControl } from '@/test/interactions';
import { setNextOAuthReturn } from '@/test/oauth';
import { completeChannelsStep, renderOnboarding } from '@/test/renderOnboarding';

test('acceptance 1: blocks Next while no channel is picked', async () => {
  await renderOnboarding();

  await pressControl('Next');

  expect(screen.getByText('Pick at least one channel')).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('shows the sign-in number as verified but not selected', async () => {
  await renderOnboarding();

  const option = await screen.findByRole('checkbox', { name: /\(212\) 555-0142 · Verified/ });

  expect(option).not.toBeChecked();
});

test('connects the selected number on Next', async () => {
  const app = await renderOnboarding();

  await completeChannelsStep();

  expect(app.api.getCalls('POST /channels/sms')).toHaveLength(1);
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('selects text messages once an email user has verified a number', async () => {
  await renderOnboarding(
    {
      'POST /account/code': { destination: '+12125550142', expiresAt: '2027-03-10T14:10:00Z' },
      'POST /account/verify': createAccount({ phone: '+12125550142', isOnboarded: false }),
    },
    { phone: null, email: 'maya@example.com' },
  );
  await pressControl('Connect Text messages');
  await enterText('Phone number', '2125550142');
  await pressControl('Send me a code');

  await enterText('6-digit code', '123456');

  expect(await screen.findByRole('checkbox', { name: /Text messages/ })).toBeChecked();
});

test('selects Slack once it is connected', async () => {
  const app = await renderOnboarding({
    'POST /channels/slack/link': createChannels({ connected: ['slack'] }),
  });
  setNextOAuthReturn(app.services);

  await pressControl('Connect Slack');

  expect(await screen.findByRole('checkbox', { name: /Slack/ })).toBeChecked();
});

test('disconnects a channel that was deselected', async () => {
  const app = await renderOnboarding({
    'GET /channels': createChannels({ connected: ['slack'] }),
    'DELETE /channels/{channel}/link': createChannels({ connected: ['sms'] }),
  });
  await pressControl(/Slack/, 'checkbox');

  await completeChannelsStep();

  const calls = app.api.getCalls('DELETE /channels/{channel}/link');
  expect(calls.map(({ params }) => params.channel)).toEqual(['slack']);
});

test('does not offer a channel that the server lacks', async () => {
  await renderOnboarding({ 'GET /channels': createChannels({ unavailable: ['discord'] }) });

  expect(await screen.findByText('Unavailable right now')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect Discord' })).toBeNull();
});

test('requires no channel if the server has none', async () => {
  const unavailable = ['sms', 'slack', 'discord'] as const;
  await renderOnboarding({ 'GET /channels': createChannels({ unavailable: [...unavailable] }) });

  await pressControl('Next');

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('stays on the step if the number cannot be connected', async () => {
  const app = await renderOnboarding();
  await app.setOnline(false);

  await completeChannelsStep();

  expect(screen.getByText('You’re offline. Try again when you’re connected.')).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});
