import { expect, onTestFinished, test } from "vitest";
import { ApiError, localFailure } from "./api-error.ts";
import { BackgroundTask } from "./background-task.ts";
import { systemClock } from "./clock.ts";
import { onFailure } from "./report-failure.ts";

test.each([
  ["a bug", new TypeError("x is undefined"), 1],
  ["a refused request", new ApiError(400, { code: "invalid", message: "" }), 1],
  ["no connection", localFailure("no_connection"), 0],
  ["an ended sign-in", localFailure("signed_out"), 0],
])("background work that fails by %s", async (_name, error, reports) => {
  const reported = [];
  onTestFinished(onFailure((failure) => reported.push(failure)));
  const task = new BackgroundTask(systemClock, () => Promise.reject(error));
  task.request();
  await new Promise((resolve) => setTimeout(resolve));
  task.stop();
  expect(reported).toEqual(Array(reports).fill(error));
});
