import { reportFailure } from "@overseas/client/report-failure";
import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

const TASK = "check-for-updates";
/** The least that Android allows. Either system may wait for hours. */
const INTERVAL_MINUTES = 15;

export const backgroundChecks = {
  /** Call it as the bundle loads: a task that is not defined when it is due gets unregistered. */
  define(check: () => Promise<void>): void {
    defineTask(TASK, async () => {
      try {
        await check();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch (error) {
        reportFailure(error);
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },

  async start(): Promise<void> {
    // Restricted in Expo Go and in Apple's simulator.
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
  },

  stop: (): Promise<void> => BackgroundTask.unregisterTaskAsync(TASK),

  /** The app is running with no screen showing, as when the system starts it for a check. */
  isHeadless: (): boolean => AppState.currentState === "background",
};
