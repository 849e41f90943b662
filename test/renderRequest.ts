import type { RequestDetail } from '@/lib/api/generated';

import type { FakeRoutes } from './fakeApi';
import type { FakeServices } from './fakeServices';
import { advanceTime, renderApp } from './renderApp';

interface RenderRequestOptions {
  /** Defaults to the request's own screen. */
  route?: string;
  routes?: FakeRoutes;
  services?: FakeServices;
}

/** Renders the app against a server that holds one request. */
export async function renderRequest(initial: RequestDetail, options: RenderRequestOptions = {}) {
  let request = initial;
  const isActive = () => request.group === 'open' || request.group === 'scheduled';
  const app = await renderApp(options.route ?? `/requests/${request.id}`, {
    services: options.services,
    routes: {
      'GET /requests': () => (isActive() ? [request] : []),
      'GET /requests/ended': () => ({ items: isActive() ? [] : [request], nextCursor: null }),
      'GET /requests/{id}': () => request,
      ...options.routes,
    },
  });

  return {
    ...app,
    /** Makes a call to `route` change the request to `result`. */
    acceptChange(route: string, result: RequestDetail) {
      app.api.setRoutes({ [route]: () => (request = result) });
    },
    /** Changes the request from elsewhere, and sends the socket event. */
    async publishChange(result: RequestDetail) {
      request = result;
      await app.socket.replay({ type: 'request.updated', requestId: request.id });
      await advanceTime(100);
    },
    listBodies: (route: string) => app.api.getCalls(route).map(({ body }) => body),
  };
}
