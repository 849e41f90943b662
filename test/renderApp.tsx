import { onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { Root } from '@/components/Root';
import type { Account } from '@/lib/api/generated';
import { client } from '@/lib/api/generated/client.gen';

import { createAccount, createToken } from './factories/account';
import { API_URL, FakeApi, type FakeRoutes } from './fakeApi';
import { createFakeServices, type FakeServices } from './fakeServices';

interface RenderAppOptions {
  /** The signed-in account, or null to start signed out. */
  account?: Account | null;
  routes?: FakeRoutes;
  services?: FakeServices;
  /** Replaces or adds route files, keyed by their path in `app/` without the extension. */
  screens?: Record<string, ComponentType>;
}

/** Advances the fake clock, and flushes the promises and renders that follow. */
export function advanceTime(milliseconds: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app at `route`, with fake device services and a fake API. */
export async function renderApp(route: string, options: RenderAppOptions = {}) {
  const { account = createAccount(), services = createFakeServices(), screens = {} } = options;
  const api = new FakeApi();
  api.setRoutes({
    'GET /account': account,
    'GET /requests': [],
    'POST /auth/signout': null,
    ...options.routes,
  });
  client.setConfig({ adapter: api.adapter });
  if (account) services.tokenStore.token ??= createToken(account.id);

  async function launchApp(location: string) {
    const routeContext = getMockContext({ appDir: 'app', overrides: screens as never });
    render(<Root {...{ services, routeContext, location }} apiUrl={API_URL} />);
    await advanceTime(50);
    await advanceTime(50);
  }
  await launchApp(route);

  return {
    api,
    services,
    socket: services.socket,

    /** Switches airplane mode off or on. */
    async setOnline(isOnline: boolean) {
      api.isReachable = isOnline;
      await act(async () => services.network.setConnected(isOnline));
    },

    /** Closes the app and opens it at `location`. Only what was persisted survives. */
    async restart(location = '/') {
      await advanceTime(500);
      screen.unmount();
      onlineManager.setOnline(true);
      await launchApp(location);
    },
  };
}
