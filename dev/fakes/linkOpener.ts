import type { LinkOpener } from '@/services/linkOpener';

export interface FakeLinkOpener extends LinkOpener {
  openedUrls: string[];
  systemSettingsOpenCount: number;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const fake: FakeLinkOpener = {
    openedUrls: [],
    systemSettingsOpenCount: 0,
    async openUrl(url) {
      fake.openedUrls.push(url);
    },
    async openSystemSettings() {
      fake.systemSettingsOpenCount += 1;
    },
  };
  return fake;
}
