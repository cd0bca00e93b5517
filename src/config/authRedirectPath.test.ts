import { redirectSystemPath } from '@/app/+native-intent';

const redirectUrl = 'dareecha://auth/callback?code=abc';

test('the sign-in redirect leaves the current screen open', () => {
  expect(redirectSystemPath({ path: redirectUrl, initial: false })).toBeNull();
});

test('a launch from the sign-in redirect opens the feed', () => {
  expect(redirectSystemPath({ path: redirectUrl, initial: true })).toBe('/');
});

test('a share link reaches the router unchanged', () => {
  expect(redirectSystemPath({ path: 'dareecha://o/1', initial: false })).toBe('dareecha://o/1');
});
