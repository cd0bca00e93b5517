import { createFakeSocket } from '@dev/fakes/socket';

import { openNotificationStream } from './openNotificationStream';

let sockets;
let closeStream;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  closeStream = openNotificationStream({
    createSocket: () => {
      sockets.push(createFakeSocket());
      return sockets.at(-1);
    },
    buildRequest: async () => ({ token: 'token' }),
    onUpdate: jest.fn(),
  });
});

afterEach(() => {
  closeStream();
  jest.useRealTimers();
  Math.random.mockRestore();
});

/** Drops the connection and returns the delay before the next one. */
function dropConnection() {
  const startTime = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

test('doubles the reconnect delay up to two minutes', () => {
  const delays = Array.from({ length: 8 }, () => dropConnection() / 1000);

  expect(delays).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
});

test('a heartbeat resets the reconnect delay', () => {
  dropConnection();
  sockets.at(-1).onmessage({ data: 'heartbeat' });

  expect(dropConnection()).toBe(2000);
});

test('replaces a socket that has gone silent', () => {
  jest.advanceTimersByTime(102_000);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('does not reconnect once the session is revoked', () => {
  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});

test('closing cancels a scheduled reconnection', () => {
  sockets[0].onclose({ code: 1006 });
  closeStream();
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});
