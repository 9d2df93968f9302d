import type { Db } from "./database.ts";
import type { Platform } from "./platform.ts";

export type Transaction = Db & {
  /** Queues what must wait for the commit, such as telling people. After a rollback it never runs. */
  afterCommit: (task: () => unknown) => void;
};

/** Runs `work` in one transaction, then what it queued. A queued task that fails cannot fail the request. */
export async function transact<Result>(
  { db, log }: Pick<Platform, "db" | "log">,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const tasks: (() => unknown)[] = [];
  const afterCommit: Transaction["afterCommit"] = (task) => void tasks.push(task);
  const result = await db.transaction((tx) => work(Object.assign(tx, { afterCommit })));
  for (const task of tasks) {
    try {
      await task();
    } catch (error) {
      log.error({ err: error }, "work after a commit failed");
    }
  }
  return result;
}
