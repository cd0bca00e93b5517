import type { AccessibilityProps } from 'react-native';

/** `percent` is from 0 to 100. */
export function getProgressAccessibilityProps(percent: number, label: string): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent),
  };
}
