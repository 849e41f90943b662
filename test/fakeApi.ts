import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export const API_URL = 'http://127.0.0.1:8000';

export interface FakeCall {
  body: any;
  /** The values of the route's `{name}` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
  authorization?: string;
}

/** Routes are written as "GET /requests/{id}". A value is a response body or a handler. */
export type FakeRoutes = Record<string, ((call: FakeCall) => unknown) | object | null>;

class FakeFailure {
  constructor(readonly details: { status?: number; body?: unknown; code?: string }) {}
}

/** A response with the API's error body. `extra` adds properties such as `fields`. */
export function createErrorResponse(status: number, code: string, message: string, extra = {}) {
  return new FakeFailure({ status, body: { code, message, ...extra } });
}

/** The request arrives, but its response does not. */
export const LOST_RESPONSE = new FakeFailure({ code: AxiosError.ERR_NETWORK });
export const TIMEOUT = new FakeFailure({ code: AxiosError.ECONNABORTED });

function matchRoute(route: string, requestLine: string): Record<string, string> | null {
  const match = requestLine.match(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  return match && { ...match.groups };
}

/** An in-memory HTTP server behind an axios adapter. */
export class FakeApi {
  isReachable = true;
  private routes: FakeRoutes = { 'GET /health/live': null };
  private calls: (Omit<FakeCall, 'params'> & { requestLine: string })[] = [];

  /** Adds routes, and replaces those with the same key. */
  setRoutes(routes: FakeRoutes) {
    Object.assign(this.routes, routes);
  }

  /** The calls to `route` that reached the server, oldest first. */
  getCalls(route: string): FakeCall[] {
    return this.calls.flatMap(({ requestLine, ...call }) => {
      const params = matchRoute(route, requestLine);
      return params ? { ...call, params } : [];
    });
  }

  adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const result = this.isReachable ? await this.handleRequest(config) : LOST_RESPONSE;
    const response = { config, headers: {}, statusText: '' };
    if (!(result instanceof FakeFailure)) {
      return { ...response, status: 200, data: JSON.stringify(result) };
    }
    const { status, body, code } = result.details;
    const errorResponse = status ? { ...response, status, data: body } : undefined;
    throw new AxiosError('Request failed', code, config, undefined, errorResponse);
  };

  private handleRequest(config: InternalAxiosRequestConfig): unknown {
    const url = new URL(config.url!);
    const requestLine = `${config.method!.toUpperCase()} ${url.pathname}`;
    const call = {
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      query: Object.fromEntries(url.searchParams),
      authorization: config.headers.Authorization as string | undefined,
    };
    this.calls.push({ ...call, requestLine });

    // A literal route takes precedence over one with parameters.
    const route = [requestLine, ...Object.keys(this.routes).reverse()].find(
      (candidate) => candidate in this.routes && matchRoute(candidate, requestLine),
    );
    if (!route) return createErrorResponse(404, 'not_found', `No fake route for ${requestLine}`);
    const handler = this.routes[route];
    const params = matchRoute(route, requestLine)!;
    return typeof handler === 'function' ? handler({ ...call, params }) : handler;
  }
}
