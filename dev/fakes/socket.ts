import type { Socket } from '@/services/push/openNotificationStream';

interface FakeSocket extends Socket {
  sentMessages: unknown[];
  isClosed: boolean;
}

/** A test plays the server by calling `onopen`, `onmessage` and `onclose`. */
export function createFakeSocket(): FakeSocket {
  const socket: FakeSocket = {
    onopen: null,
    onmessage: null,
    onclose: null,
    sentMessages: [],
    isClosed: false,
    send: (message) => void socket.sentMessages.push(JSON.parse(String(message))),
    close: () => {
      socket.isClosed = true;
    },
  };
  return socket;
}
