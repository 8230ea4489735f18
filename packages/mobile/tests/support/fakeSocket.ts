// A WebSocket whose server side the test controls. The setup file installs it as the global one.

export class FakeSocket extends EventTarget {
  static instances: FakeSocket[] = [];

  /** Returns the latest socket whose address ends with `path`. */
  static getLatest(path: string): FakeSocket {
    const socket = FakeSocket.instances.findLast(instance => instance.url.endsWith(path));
    if (!socket) {
      throw new Error(`No socket was opened for path=${path}.`);
    }
    return socket;
  }

  readyState = 0;
  sentMessages: unknown[] = [];

  constructor(readonly url: string) {
    super();
    FakeSocket.instances.push(this);
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.readyState = 3;
  }

  /** Delivers a server message, opening the connection first if necessary. */
  receive(message: object) {
    if (this.readyState === 0) {
      this.readyState = 1;
      this.dispatchEvent(new Event('open'));
    }
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(message) }));
  }

  closeFromServer(code: number) {
    this.readyState = 3;
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }
}
