import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'carry-on-installs';

/** The least that either system allows. Each picks its own moment after that. */
const INTERVAL_MINUTES = 15;

/** Must be called while the entry point loads, since the system may start the app with no screen. */
export function carryOnInBackground(untilSettled: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await untilSettled();
    return BackgroundTaskResult.Success;
  });
  // Where the system refuses, installs carry on at the next launch.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
