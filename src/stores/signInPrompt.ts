import { create } from 'zustand';

export type SignInReason =
  'save' | 'submit' | 'id' | 'alerts' | 'report' | 'organization' | 'general';

export interface SignInRequest {
  reason: SignInReason;
  /** The interrupted action, which runs after a successful sign-in. */
  action?: () => unknown;
}

export const useSignInPromptStore = create<{ request: SignInRequest | null }>(() => ({
  request: null,
}));

export function openSignInPrompt(request: SignInRequest): void {
  useSignInPromptStore.setState({ request });
}

export function closeSignInPrompt(): void {
  useSignInPromptStore.setState({ request: null });
}
