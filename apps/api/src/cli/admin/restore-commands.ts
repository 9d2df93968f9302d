import type { Command } from "commander";
import { listStaff } from "../../features/administration/directory.ts";
import { confirmRestore, holdForReview } from "../../features/administration/restore.ts";
import type { WithPlatform } from "./admin-task.ts";
import { printListing } from "./print.ts";

export function addRestoreCommands(program: Command, withPlatform: WithPlatform): void {
  const restore = program.command("restore").description("make a restored backup safe to serve");

  restore
    .command("review")
    .description(
      "end every sign-in, list the staff, and keep servers from starting until they are confirmed",
    )
    .action(() =>
      withPlatform(async (platform) => {
        await holdForReview(platform);
        console.log("Ended every sign-in and one-time code. The backup has these staff:");
        printListing(await listStaff(platform.db), "None.");
        console.log(
          'Run "overseas staff disable" for each who has left since, then "overseas restore confirm".',
        );
      }),
    );

  restore
    .command("confirm")
    .description("confirm that every counsellor who is not disabled still works here")
    .action(() =>
      withPlatform(async ({ db }) => {
        if (!(await confirmRestore(db))) {
          throw new Error(
            'Nothing awaits confirmation. After a restore, run "overseas restore review" first',
          );
        }
        console.log("Confirmed. The server can start.");
      }),
    );
}
