import { screen } from '@testing-library/react-native';

import type { ChannelState } from '@/lib/api/generated';
import { createAccount } from '@/test/factories/account';
import { createChannels, createServiceInfo } from '@/test/factories/connections';
import { createErrorResponse, type FakeRoutes } from '@/test/fakeApi';
import { enterText, pressControl } from '@/test/interactions';
import { OAUTH_START_ROUTES, setNextOAuthReturn } from '@/test/oauth';
import { renderApp } from '@/test/renderApp';

const SMS_ONLY = createChannels({ connected: ['sms'] });
const SLACK_ONLY = createChannels({ connected: ['slack'] });
const SMS_AND_SLACK = createChannels({ connected: ['sms', 'slack'] });

function renderChannels(
  channels: ChannelState[],
  routes: FakeRoutes = {},
  account = createAccount(),
) {
  return renderApp('/settings/channels', {
    account,
    routes: {
      ...OAUTH_START_ROUTES,
      'GET /service': createServiceInfo({ phoneNumber: '+12125550100' }),
      'GET /channels': channels,
      ...routes,
    },
  });
}

async function verifyNumberWithResponse(response: object) {
  await renderChannels(
    SLACK_ONLY,
    {
      'POST /account/code': { destination: '+12125550142', expiresAt: '2027-03-10T14:10:00Z' },
      'POST /account/verify': response,
      'POST /channels/sms': SMS_AND_SLACK,
    },
    createAccount({ phone: null, email: 'maya@example.com' }),
  );
  await pressControl('Connect Text messages');
  await enterText('Phone number', '2125550142');
  await pressControl('Send me a code');
  await enterText('6-digit code', '123456');
}

test('says how to start a plan by text', async () => {
  await renderChannels(SMS_ONLY);

  expect(await screen.findByText('To start a plan, text (212) 555-0100:')).toBeOnTheScreen();
});

test('does not offer a channel that the server lacks', async () => {
  await renderChannels(createChannels({ connected: ['sms'], unavailable: ['slack'] }));

  expect(await screen.findByText('Unavailable right now')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect Slack' })).toBeNull();
});

test('connects a verified number without another code', async () => {
  await renderChannels(SLACK_ONLY, { 'POST /channels/sms': SMS_AND_SLACK });

  await pressControl('Connect Text messages');

  expect(screen.getByRole('button', { name: 'Disconnect Text messages' })).toBeOnTheScreen();
});

test('connects a new number after its code', async () => {
  await verifyNumberWithResponse(createAccount({ phone: '+12125550142' }));

  expect(await screen.findByRole('button', { name: 'Disconnect Text messages' })).toBeOnTheScreen();
});

test('says that a number belongs to another account', async () => {
  const message = 'That number belongs to another Whenabouts account.';

  await verifyNumberWithResponse(createErrorResponse(409, 'destination_taken', message));

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('connects Slack with the grant from the auth browser', async () => {
  const app = await renderChannels(SMS_ONLY, { 'POST /channels/slack/link': SMS_AND_SLACK });
  setNextOAuthReturn(app.services, 'state=s1&code=c%2F1');

  await pressControl('Connect Slack');

  const { body } = app.api.getCalls('POST /channels/slack/link')[0];
  expect(body).toEqual({ state: 's1', code: 'c/1' });
  expect(screen.getByRole('button', { name: 'Disconnect Slack' })).toBeOnTheScreen();
});

test('says that a Slack account belongs to another account', async () => {
  const message = 'That Slack account is connected to another Whenabouts account.';
  const app = await renderChannels(SMS_ONLY, {
    'POST /channels/slack/link': createErrorResponse(409, 'handle_taken', message),
  });
  setNextOAuthReturn(app.services);

  await pressControl('Connect Slack');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('disconnects a channel after a confirmation', async () => {
  await renderChannels(SMS_AND_SLACK, { 'DELETE /channels/slack/link': SMS_ONLY });
  await pressControl('Disconnect Slack');

  await pressControl('Disconnect');

  expect(screen.getByRole('button', { name: 'Connect Slack' })).toBeOnTheScreen();
});

test('keeps a channel if the confirmation is cancelled', async () => {
  const app = await renderChannels(SMS_AND_SLACK);
  await pressControl('Disconnect Slack');

  await pressControl('Cancel');

  expect(app.api.getCalls('DELETE /channels/{channel}/link')).toEqual([]);
});

test('refuses to disconnect the last channel', async () => {
  const app = await renderChannels(SMS_ONLY);

  await pressControl('Disconnect Text messages');

  expect(screen.getByText('Keep at least one channel')).toBeOnTheScreen();
  expect(app.api.getCalls('DELETE /channels/{channel}/link')).toEqual([]);
});

test('refuses to disconnect the last channel that can deliver messages', async () => {
  await renderChannels(createChannels({ connected: ['sms', 'slack'], unavailable: ['slack'] }));

  await pressControl('Disconnect Text messages');

  expect(screen.getByText('Keep at least one channel')).toBeOnTheScreen();
});
