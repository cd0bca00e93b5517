import { create } from 'zustand';

import { i18n } from '@/locales';
import { getIsOffline } from '@/offline/connectivity';
import { showToast } from '@/utils/toast';

export type PinPurpose =
  'visibility' | 'phone' | 'profile' | 'replaceCode' | 'changePin' | 'deleteAccount';

interface PinRequest {
  purpose: PinPurpose;
  resolve: (pinToken: string | null) => void;
}

export const usePinPromptStore = create<{ request: PinRequest | null }>(() => ({ request: null }));

/** Closes the PIN screen and resolves the pending `requestPinToken` call with `pinToken`. */
export function closePinPrompt(pinToken: string | null): void {
  const { request } = usePinPromptStore.getState();
  usePinPromptStore.setState({ request: null });
  request?.resolve(pinToken);
}

/** Shows the PIN screen. Resolves to null if the user closes it or the app is offline. */
export async function requestPinToken(purpose: PinPurpose): Promise<string | null> {
  if (getIsOffline()) {
    showToast({ tone: 'warning', message: i18n.t('offline:toast') });
    return null;
  }
  closePinPrompt(null);
  return new Promise((resolve) => usePinPromptStore.setState({ request: { purpose, resolve } }));
}
