import type { BackgroundPolling } from '@/services/push/backgroundPolling';

interface FakeBackgroundPolling extends BackgroundPolling {
  isEnabled: boolean;
  /** Runs the task once, as the operating system would. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundPolling(): FakeBackgroundPolling {
  const polling: FakeBackgroundPolling = {
    isEnabled: false,
    runTask: () => Promise.reject(new Error('runTask was called before defineTask')),
    defineTask(task) {
      polling.runTask = task;
    },
    async setEnabled(isEnabled) {
      polling.isEnabled = isEnabled;
    },
  };
  return polling;
}
