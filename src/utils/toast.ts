import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Tone } from '@/constants/theme';

const VISIBILITY_TIME_MS = 4000;
const VISIBILITY_TIME_WITH_ACTION_MS = 8000;

export interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** Shows a toast in place of the current one and announces it to screen readers. */
export function showToast(options: ToastOptions): void {
  Toast.show({
    type: 'message',
    text1: options.message,
    props: options,
    visibilityTime: options.action ? VISIBILITY_TIME_WITH_ACTION_MS : VISIBILITY_TIME_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  Toast.hide();
}
