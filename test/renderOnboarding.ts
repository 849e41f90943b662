import type { Account } from '@/lib/api/generated';

import { createAccount } from './factories/account';
import { createChannels, createServiceInfo } from './factories/connections';
import { createProfile } from './factories/profile';
import type { FakeCall, FakeRoutes } from './fakeApi';
import { pressControl } from './interactions';
import { OAUTH_START_ROUTES } from './oauth';
import { renderApp } from './renderApp';

/** Renders step 1 for a new account, against a server that stores the account's changes. */
export function renderOnboarding(routes: FakeRoutes = {}, overrides: Partial<Account> = {}) {
  let account = createAccount({
    displayName: '',
    defaultProfileId: null,
    isOnboarded: false,
    ...overrides,
  });
  return renderApp('/', {
    account,
    routes: {
      ...OAUTH_START_ROUTES,
      'GET /account': () => account,
      'PATCH /account': ({ body }: FakeCall) => (account = { ...account, ...body }),
      'GET /service': createServiceInfo(),
      'GET /holiday-regions': [{ code: 'US', name: 'United States', subdivisions: [] }],
      'GET /channels': createChannels(),
      'POST /channels/sms': createChannels({ connected: ['sms'] }),
      'GET /calendars': [],
      'PUT /profiles/{id}': ({ params, body }: FakeCall) => {
        account = { ...account, defaultProfileId: params.id!, isOnboarded: true };
        return createProfile({ ...body, id: params.id });
      },
      ...routes,
    },
  });
}

export async function completeChannelsStep() {
  await pressControl(/Text messages/, 'checkbox');
  await pressControl('Next');
}
