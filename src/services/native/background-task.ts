import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../device-state';

const TASK_NAME = 'sync';
const MIN_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  register(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
};
