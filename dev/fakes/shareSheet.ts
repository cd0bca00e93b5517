import type { ShareSheet } from '@/services/shareSheet';

export interface FakeShareSheet extends ShareSheet {
  sharedMessages: string[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedMessages: string[] = [];
  return {
    sharedMessages,
    async shareText(message) {
      sharedMessages.push(message);
    },
  };
}
