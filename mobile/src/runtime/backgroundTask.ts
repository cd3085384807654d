import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { workInBackground } from './backgroundWork';
import { device } from './device';

const TASK = 'send-queue-and-check-replies';
/** The least that Android allows. The system picks the time, and iOS often waits for hours. */
const LEAST_MINUTES_APART = 15;

export function defineBackgroundTask(): void {
  defineTask(TASK, async () =>
    (await workInBackground(device)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

export function scheduleBackgroundTask(): void {
  // Where the system refuses, the queue is still sent whenever the app is open.
  registerTaskAsync(TASK, { minimumInterval: LEAST_MINUTES_APART }).catch(() => undefined);
}
