import './messageEventPolyfill';

import ReconnectingWebSocket from 'partysocket/ws';

import type { Socket, SocketHandlers } from './types';

export function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new ReconnectingWebSocket(url, [], {
    // The jitter spreads the clients' reconnections after a server restart.
    minReconnectionDelay: 500 + Math.random() * 1000,
    maxReconnectionDelay: 30_000,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: 10_000,
    maxEnqueuedMessages: 0,
  });
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(event.data);
  socket.onclose = (event) => handlers.onClose(event.code);
  return socket;
}
