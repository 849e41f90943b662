import { openSocket } from './socket';

/** Replaces the platform's WebSocket, and records each connection attempt. */
class RecordedWebSocket extends EventTarget {
  static instances: RecordedWebSocket[] = [];

  constructor() {
    super();
    RecordedWebSocket.instances.push(this);
  }

  close() {}

  emit(type: string, properties = {}) {
    this.dispatchEvent(Object.assign(new Event(type), properties));
  }
}

const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };

async function connectSocket() {
  RecordedWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: RecordedWebSocket });
  const socket = openSocket('ws://127.0.0.1:8000/events', handlers);
  await jest.advanceTimersByTimeAsync(1);
  RecordedWebSocket.instances[0].emit('open');
  return socket;
}

/** Closes the latest connection, and returns the milliseconds until the next attempt. */
async function measureReconnectionDelay(): Promise<number> {
  const { instances } = RecordedWebSocket;
  const [attemptCount, closeTime] = [instances.length, Date.now()];
  instances.at(-1)!.emit('close', { code: 1006 });
  while (instances.length === attemptCount) await jest.advanceTimersByTimeAsync(10);
  return Date.now() - closeTime;
}

test('passes on the text of a frame', async () => {
  await connectSocket();

  RecordedWebSocket.instances[0].emit('message', { data: '{"type":"ready"}' });

  expect(handlers.onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test('passes on a frame on a platform that has no MessageEvent', async () => {
  Reflect.deleteProperty(globalThis, 'MessageEvent');
  jest.isolateModules(() => jest.requireActual('./messageEventPolyfill'));
  await connectSocket();

  RecordedWebSocket.instances[0].emit('message', { data: '{"type":"slots.ready"}' });

  expect(handlers.onMessage).toHaveBeenCalledWith('{"type":"slots.ready"}');
});

test('doubles the delay between reconnection attempts', async () => {
  await connectSocket();

  const firstDelay = await measureReconnectionDelay();
  const secondDelay = await measureReconnectionDelay();

  expect(secondDelay / firstDelay).toBeCloseTo(2, 1);
});

test('does not reconnect after close', async () => {
  const socket = await connectSocket();

  socket.close();
  RecordedWebSocket.instances[0].emit('close', { code: 1000 });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(RecordedWebSocket.instances).toHaveLength(1);
});
