import { z } from 'zod';

import type { DeviceServices } from '@/services/types';

import { getApiUrl } from './api/client';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

// OpenAPI does not describe WebSocket frames, so this schema is not generated.
const eventSchema = z.object({
  type: z.enum([
    'ready',
    'request.updated',
    'slots.ready',
    'participant.responded',
    'calendar.needs_reauth',
  ]),
  requestId: z.string().nullish(),
  notification: z.object({ title: z.string(), body: z.string() }).nullish(),
});

export type ServerEvent = z.infer<typeof eventSchema>;

interface EventHandlers {
  onEvent(event: ServerEvent): void;
  onTokenRefused(): void;
  onDisconnect(): void;
}

/** Opens the socket and authenticates each of its connections. Returns the close function. */
export function subscribeToEvents(
  openSocket: DeviceServices['openSocket'],
  token: string,
  handlers: EventHandlers,
): () => void {
  let isClosed = false;
  const socket = openSocket(getApiUrl('/events').replace(/^http/, 'ws'), {
    onOpen: () => socket.send(JSON.stringify({ token })),
    onMessage(data) {
      // A newer server can send event types that this release does not know.
      const { data: event } = eventSchema.safeParse(JSON.parse(data));
      if (event && !isClosed) handlers.onEvent(event);
    },
    onClose(code) {
      if (isClosed) return;
      if (code === TOKEN_REFUSED_CLOSE_CODE) handlers.onTokenRefused();
      else handlers.onDisconnect();
    },
  });
  return () => {
    isClosed = true;
    socket.close();
  };
}

/** The OpenAPI tags of the queries that `event` makes stale, or undefined for all queries. */
export function getStaleTags({ type }: ServerEvent): string[] | undefined {
  // Events that were sent while the socket was disconnected are not replayed.
  if (type === 'ready') return undefined;
  if (type === 'calendar.needs_reauth') return ['calendars'];
  return type === 'request.updated' ? ['requests', 'goals'] : ['requests'];
}

/** The route that a tap on the event's notification opens. */
export function getEventPath({ type, requestId }: ServerEvent): string {
  if (type === 'calendar.needs_reauth') return '/settings/calendars';
  return requestId ? `/requests/${requestId}` : '/';
}
