import { API_URL } from '../config';
import { subscribeToField, useDeviceStore } from '../device-store';

function isDisconnected(): boolean {
  return !useDeviceStore.getState().isConnected;
}

/** Fails the app's requests and sockets while the phone has no signal. The page itself still reloads. */
export function installNetworkSwitch() {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null) {
      if (isDisconnected()) setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      else super.send(body);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      // Metro's own socket stays open.
      if (new URL(url).host !== new URL(API_URL).host) return;
      if (isDisconnected()) this.close();
      const unsubscribe = subscribeToField('isConnected', () => isDisconnected() && this.close());
      this.addEventListener('close', unsubscribe);
    }
  };
}
