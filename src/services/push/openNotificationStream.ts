import type { NotificationUpdate } from '@/api/generated';

const FIRST_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 120_000;
// The server sends a heartbeat after 45 s without an update.
const IDLE_TIMEOUT_MS = 100_000;
const HEARTBEAT_MESSAGE = 'heartbeat';
const UNAUTHORIZED_CLOSE_CODE = 4401;

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

interface StreamOptions {
  createSocket: () => Socket;
  /** The first message. It is built for each connection, so its checkpoint is current. */
  buildRequest: () => Promise<{ token: string; since?: string }>;
  onUpdate: (update: NotificationUpdate) => void;
}

/** Keeps a WebSocket open, reconnecting with backoff. Returns the function that closes it. */
export function openNotificationStream(options: StreamOptions): () => void {
  let socket: Socket | undefined;
  // The idle timeout while a socket exists, and the reconnect delay otherwise.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnect(): void {
    closeSocket();
    // Jitter spreads the clients that a server restart disconnects together.
    restartTimer(openSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket(): void {
    const newSocket = options.createSocket();
    socket = newSocket;
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);

    newSocket.onopen = async () => {
      const request = await options.buildRequest();
      if (socket === newSocket) newSocket.send(JSON.stringify(request));
    };
    newSocket.onmessage = ({ data }) => {
      restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      // Only a heartbeat resets the delay: it proves that the connection has lasted.
      if (data === HEARTBEAT_MESSAGE) reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      else options.onUpdate(JSON.parse(data));
    };
    newSocket.onclose = ({ code }) => {
      // This code also arrives during a sign-out, so only an HTTP 401 expires the session.
      if (code === UNAUTHORIZED_CLOSE_CODE) closeSocket();
      else scheduleReconnect();
    };
  }

  openSocket();
  return closeSocket;
}
