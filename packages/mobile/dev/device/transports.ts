// Applies the simulated network mode to the app's HTTP requests and WebSockets.
import { getDeviceState, watchDeviceField } from './state';

function isOnline(): boolean {
  return getDeviceState().network === 'online';
}

class SimulatedRequest extends XMLHttpRequest {
  override send(body?: Document | XMLHttpRequestBodyInit | null): void {
    const { network } = getDeviceState();
    if (network === 'online') {
      super.send(body);
    } else if (network === 'offline') {
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    } else if (this.timeout > 0) {
      setTimeout(() => this.dispatchEvent(new ProgressEvent('timeout')), this.timeout);
    }
  }
}

class SimulatedSocket extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    const closeUnlessOnline = (event?: Event) => {
      if (!isOnline() && this.readyState === WebSocket.OPEN) {
        event?.stopImmediatePropagation();
        super.close();
      }
    };
    this.addEventListener('open', closeUnlessOnline);
    this.addEventListener(
      'close',
      watchDeviceField('network', () => closeUnlessOnline()),
    );
  }
}

export function interceptTransports(): void {
  window.XMLHttpRequest = SimulatedRequest;
  window.WebSocket = SimulatedSocket;
}
