import type { Clipboard } from '@/services/clipboard';

export interface FakeClipboard extends Clipboard {
  text: string;
}

export function createFakeClipboard(): FakeClipboard {
  const fake: FakeClipboard = {
    text: '',
    getText: async () => fake.text,
    setText(text) {
      fake.text = text;
    },
  };
  return fake;
}
