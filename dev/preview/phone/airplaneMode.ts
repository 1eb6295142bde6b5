import type { FakeNetwork } from '@dev/fakes/FakeNetwork';

/** While `network` is disconnected, fails each request to `apiUrl` and closes its sockets. */
export function enforceAirplaneMode(
  network: FakeNetwork,
  apiUrl: string,
): void {
  const apiHost = new URL(apiUrl).host;
  const closeCallbacks = new Set<() => void>();

  function isApiUrl(url: string | URL): boolean {
    return new URL(url, window.location.href).host === apiHost;
  }

  network.subscribe(isConnected => {
    if (!isConnected) {
      closeCallbacks.forEach(close => close());
    }
  });

  const sendRequest = window.fetch.bind(window);
  window.fetch = (input, init) =>
    !network.isConnected &&
    isApiUrl(input instanceof Request ? input.url : input)
      ? Promise.reject(new TypeError('Failed to fetch in airplane mode'))
      : sendRequest(input, init);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    private isBlocked = false;

    override open(method: string, url: string | URL): void {
      this.isBlocked = !network.isConnected && isApiUrl(url);
      super.open(method, url);
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (this.isBlocked) {
        queueMicrotask(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (isApiUrl(url)) {
        const closeSocket = (): void => this.close();
        closeCallbacks.add(closeSocket);
        this.addEventListener('close', () =>
          closeCallbacks.delete(closeSocket),
        );
        if (!network.isConnected) {
          closeSocket();
        }
      }
    }
  };
}
