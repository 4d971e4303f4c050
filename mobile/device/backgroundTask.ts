import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { BackgroundTask } from "../types/device";

const NAME = "tackline-sync";
// The shortest that Android allows. Left out, it is twelve hours.
const INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  async schedule(work) {
    defineTask(NAME, async () =>
      (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
    await registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES });
  },
};
