// partysocket constructs a MessageEvent for each frame. React Native defines Event and EventTarget
// as globals, but not MessageEvent.
globalThis.MessageEvent ??= class extends Event {
  readonly data: unknown;

  constructor(type: string, init: MessageEventInit) {
    super(type);
    this.data = init.data;
  }
} as unknown as typeof MessageEvent;
