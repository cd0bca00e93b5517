import { useSessionStore } from '@/stores/session';
import { openSignInPrompt, type SignInReason } from '@/stores/signInPrompt';

function requireSignIn(reason: SignInReason, action?: () => unknown): void {
  if (useSessionStore.getState().userId === null) {
    openSignInPrompt({ reason, action });
  } else {
    action?.();
  }
}

/**
 * Returns a function that runs `action` now, or after the sign-in sheet succeeds. In the second
 * case its closure is from a signed-out render, so it must read the session from the store.
 */
export function useRequireSignIn(): typeof requireSignIn {
  return requireSignIn;
}
