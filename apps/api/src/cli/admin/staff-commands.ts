import { emailField } from "@overseas/domain/accounts/credentials";
import { requiredText } from "@overseas/domain/contract/fields";
import type { Command } from "commander";
import {
  findActiveCounsellor,
  findBranch,
  findCounsellor,
  listStaff,
} from "../../features/administration/directory.ts";
import {
  addCounsellor,
  disableCounsellor,
  updateCounsellor,
} from "../../features/administration/staff.ts";
import type { Assignment } from "../../features/assignments/assignment.ts";
import { validate } from "../../platform/read-input.ts";
import { printPasswordCode } from "./account-commands.ts";
import type { WithPlatform } from "./admin-task.ts";
import { counted, printListing } from "./print.ts";

const BRANCH = "the branch's code or name";

function printTaken(done: string, taken: Assignment[]): void {
  const pickedUp = taken.length > 0 ? ` Assigned ${counted(taken.length, "waiting student")}.` : "";
  console.log(`${done}.${pickedUp}`);
}

export function addStaffCommands(program: Command, withPlatform: WithPlatform): void {
  const staff = program.command("staff").description("add, list, move and disable counsellors");

  staff
    .command("add")
    .description("add a counsellor, who takes the branch's waiting students")
    .argument("<email>", "what they will sign in with")
    .requiredOption("--name <name>", "their full name, as students will see it")
    .requiredOption("--branch <branch>", BRANCH)
    .action((typed: string, options: { name: string; branch: string }) =>
      withPlatform(async (platform) => {
        const email = validate(emailField, typed);
        const full_name = validate(requiredText(120, "Give their name in --name"), options.name);
        const branch = await findBranch(platform.db, options.branch);
        const taken = await addCounsellor(platform, { email, full_name, branch_id: branch.id });
        printTaken(`Added ${full_name} at ${branch.name}`, taken);
        await printPasswordCode(platform, email);
      }),
    );

  staff
    .command("list")
    .description("list counsellors and how many students each has")
    .option("--branch <branch>", BRANCH)
    .option("--json", "print JSON")
    .action((options: { branch?: string; json?: true }) =>
      withPlatform(async ({ db }) => {
        const branch = options.branch ? await findBranch(db, options.branch) : undefined;
        const whenEmpty = 'No counsellors. Add one with "overseas staff add".';
        printListing(await listStaff(db, branch?.id), whenEmpty, options.json);
      }),
    );

  staff
    .command("disable")
    .description("end a counsellor's access at once, and hand their students on")
    .argument("<email>")
    .option("--to <email>", "who takes them all (default: the least loaded at each home branch)")
    .action((email: string, options: { to?: string }) =>
      withPlatform(async (platform) => {
        const leaving = await findCounsellor(platform.db, email);
        const next = options.to ? await findActiveCounsellor(platform.db, options.to) : undefined;
        const moves = await disableCounsellor(platform, leaving.id, next?.id ?? null);
        const waiting = moves.filter(({ to }) => to === null).length;
        console.log(
          `Disabled ${leaving.email}. Handed on ${counted(moves.length - waiting, "student")}.`,
        );
        if (waiting === 0) return;
        console.log(
          `${counted(waiting, "student")} must wait, with no counsellor at their branch. ` +
            'Add one, or see "overseas students list --waiting".',
        );
      }),
    );

  staff
    .command("enable")
    .description("let a disabled counsellor sign in again")
    .argument("<email>")
    .action((email: string) =>
      withPlatform(async (platform) => {
        const counsellor = await findCounsellor(platform.db, email);
        const taken = await updateCounsellor(platform, counsellor, { disabled_at: null });
        printTaken(`Enabled ${counsellor.email}`, taken);
      }),
    );

  staff
    .command("move")
    .description("move a counsellor to another branch; they keep their students")
    .argument("<email>")
    .requiredOption("--branch <branch>", BRANCH)
    .action((email: string, options: { branch: string }) =>
      withPlatform(async (platform) => {
        const counsellor = await findCounsellor(platform.db, email);
        const branch = await findBranch(platform.db, options.branch);
        const taken = await updateCounsellor(platform, counsellor, { branch_id: branch.id });
        printTaken(`Moved ${counsellor.email} to ${branch.name}`, taken);
      }),
    );
}
