import type { LayoutDirection } from '@/services/layoutDirection';

export interface FakeLayoutDirection extends LayoutDirection {
  reloadCount: number;
}

/** As on a phone, a new direction takes effect only after `reloadApp`. */
export function createFakeLayoutDirection(): FakeLayoutDirection {
  let isActiveRightToLeft = false;
  let isStoredRightToLeft = false;
  const fake: FakeLayoutDirection = {
    reloadCount: 0,
    isRightToLeft: () => isActiveRightToLeft,
    setRightToLeft(isRightToLeft) {
      isStoredRightToLeft = isRightToLeft;
    },
    async reloadApp() {
      isActiveRightToLeft = isStoredRightToLeft;
      fake.reloadCount += 1;
    },
  };
  return fake;
}
