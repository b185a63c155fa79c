import { io } from 'socket.io-client';

export interface ChangeFeedListener {
  onChange(): void;
  /** Called after each connect and disconnect. */
  onConnectionChange(): void;
}

/** The server's notices that the account's records changed. */
export interface ChangeFeed {
  isConnected(): boolean;
  /** Has no effect while connected or reconnecting. */
  connect(): void;
  /** Replaces the connection at once, without waiting for a ping timeout or a backoff. */
  reconnect(): void;
  close(): void;
}

export function createChangeFeed(
  baseUrl: string,
  getToken: () => string | undefined,
  listener: ChangeFeedListener,
): ChangeFeed {
  const socket = io(baseUrl, {
    autoConnect: false,
    forceNew: true,
    // HTTP long polling would need sticky sessions across server instances.
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: getToken() }),
    reconnectionDelayMax: 30_000,
  });
  socket.on('changed', listener.onChange);
  socket.on('connect', listener.onConnectionChange);
  socket.on('disconnect', listener.onConnectionChange);

  return {
    isConnected: () => socket.connected,
    connect() {
      if (!socket.active) socket.connect();
    },
    reconnect: () => void socket.disconnect().connect(),
    close: () => void socket.off().disconnect(),
  };
}
