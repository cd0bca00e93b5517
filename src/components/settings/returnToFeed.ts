import { router } from 'expo-router';

import { showToast } from '@/utils/toast';

/** Closes every screen of the account whose session just ended, and confirms with `message`. */
export function returnToFeed(message: string): void {
  router.dismissTo('/');
  showToast({ tone: 'success', message });
}
