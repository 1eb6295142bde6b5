import type { ApiSchemas } from '@data/api/types';

import { Backoff } from './Backoff';
import type { SyncContext } from './SyncContext';

const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The part of the WebSocket API that the phone, browsers and Node share. */
export interface Socket {
  addEventListener(
    type: 'open' | 'message' | 'error' | 'close',
    listener: (event: object) => void,
  ): void;
  send(data: string): void;
  close(): void;
}

export type OpenSocket = (url: string) => Socket;

/** Keeps a WebSocket open, and calls `onChange` whenever a pull may find changes. */
export class LiveUpdates {
  private socket: Socket | null = null;
  private readonly backoff = new Backoff(MAX_RECONNECT_DELAY_MS);

  constructor(
    private readonly context: SyncContext,
    private readonly onChange: () => void,
    private readonly openSocket: OpenSocket = url => new WebSocket(url),
  ) {}

  /** Replaces the socket, because the former one can be dead without notice. */
  connect(): void {
    this.disconnect();
    this.openConnection();
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = null;
    this.backoff.reset();
    socket?.close();
  }

  private openConnection(): void {
    const { api, deviceId } = this.context;
    const { apiUrl, token } = api.options;
    const socket = this.openSocket(
      `${apiUrl.replace(/^http/, 'ws')}/sync/live`,
    );
    this.socket = socket;

    const hello: ApiSchemas['SocketHello'] = { deviceId, token };
    socket.addEventListener('open', () => {
      if (this.socket === socket) {
        socket.send(JSON.stringify(hello));
      } else {
        // React Native on Android ignores close() while a socket connects.
        socket.close();
      }
    });
    socket.addEventListener('message', () => {
      if (this.socket === socket) {
        this.backoff.reset();
        this.onChange();
      }
    });
    // A close event follows each error.
    socket.addEventListener('error', () => {});
    socket.addEventListener('close', event => {
      if (this.socket !== socket) {
        return;
      }
      this.backoff.scheduleRetry(() => this.openConnection());
      if ('code' in event && event.code === UNAUTHORIZED_CLOSE_CODE) {
        // The pull gets the 401 that ends the session.
        this.onChange();
      }
    });
  }
}
