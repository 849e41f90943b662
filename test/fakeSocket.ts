import { act } from '@testing-library/react-native';

import type { Socket, SocketHandlers } from '@/services/types';

/** Plays the server's side of `/events`. */
export class FakeSocket {
  url?: string;
  sentFrames: unknown[] = [];
  private handlers: SocketHandlers | null = null;

  get isOpen() {
    return this.handlers !== null;
  }

  open = (url: string, handlers: SocketHandlers): Socket => {
    this.url = url;
    this.handlers = handlers;
    return {
      send: (data) => this.sentFrames.push(JSON.parse(data)),
      close: () => (this.handlers = null),
    };
  };

  /** Completes a connection or a reconnection, including the `ready` frame. */
  async connect() {
    this.handlers!.onOpen();
    await this.replay({ type: 'ready' });
  }

  async replay(...events: object[]) {
    for (const event of events) {
      await act(async () => this.handlers!.onMessage(JSON.stringify(event)));
    }
  }

  async disconnect(code = 1006) {
    await act(async () => this.handlers!.onClose(code));
  }
}
