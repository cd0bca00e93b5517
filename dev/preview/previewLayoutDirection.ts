import type { LayoutDirection } from '@/services/layoutDirection';

const directionKey = 'dareecha.dev.direction';

/** Read once per page load, as a phone reads it once per launch. */
export const previewDirection = localStorage.getItem(directionKey) === 'rtl' ? 'rtl' : 'ltr';

export const previewLayoutDirection: LayoutDirection = {
  isRightToLeft: () => previewDirection === 'rtl',
  setRightToLeft: (isRightToLeft) =>
    localStorage.setItem(directionKey, isRightToLeft ? 'rtl' : 'ltr'),
  reloadApp: async () => location.reload(),
};
