import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { logError } from "../utils/errorLog";

// The shortest interval that Android allows. iOS chooses its own times.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called while the bundle loads: the OS can run the task without mounting the app. */
export function registerBackgroundTask(taskName, runTask) {
  defineTask(taskName, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError("run background task", error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(taskName, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    logError("register background task", error),
  );
}
