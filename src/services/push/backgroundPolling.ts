import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'poll-notifications';
const MINIMUM_INTERVAL_MINUTES = 15;

export interface BackgroundPolling {
  /** Must be called while the bundle loads: the system can run the task without any screen. */
  defineTask(task: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export const backgroundPolling: BackgroundPolling = {
  defineTask(task) {
    TaskManager.defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },

  setEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
