import { getRemainingLockSeconds } from './pinLockStorage';

const lock = { startMs: 100_000, endMs: 1_000_000 };

test.each([
  ['at the start', 100_000, 900],
  ['in the last second', 999_999, 1],
  ['at the end', 1_000_000, 0],
  ['after the end', 2_000_000, 0],
  ['after the clock was set back', 0, 0],
])('remaining seconds %s', (_, nowMs, expectedSeconds) => {
  expect(getRemainingLockSeconds(lock, nowMs)).toBe(expectedSeconds);
});
