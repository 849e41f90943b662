import type { FakeRoutes } from './fakeApi';
import type { FakeServices } from './fakeServices';

export const AUTHORIZATION_URL = 'http://127.0.0.1:8000/consent';

export const OAUTH_START_ROUTES: FakeRoutes = {
  'POST /channels/{channel}/authorization': { authorizationUrl: AUTHORIZATION_URL },
  'POST /calendars/oauth/{provider}/start': { authorizationUrl: AUTHORIZATION_URL },
};

/** Makes the next auth session return with `query`, which by default carries a grant. */
export function setNextOAuthReturn(services: FakeServices, query = 'state=state-1&code=code-1') {
  const { authBrowser } = services;
  authBrowser.openAuthSession.mockResolvedValueOnce(`${authBrowser.getReturnUrl()}?${query}`);
}
