// React Native has no global MessageEvent, which partysocket constructs for every message.

class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, init?: { data?: unknown }) {
    super(type);
    this.data = init?.data;
  }
}

globalThis.MessageEvent ??= MessageEventPolyfill as unknown as typeof MessageEvent;

export {};
