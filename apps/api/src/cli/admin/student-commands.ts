import { Option } from "commander";
import type { Command } from "commander";
import {
  findActiveCounsellor,
  findBranch,
  findCounsellor,
  findStudent,
  listStudents,
} from "../../features/administration/directory.ts";
import { reassignStudents } from "../../features/assignments/assignment.ts";
import type { WithPlatform } from "./admin-task.ts";
import { counted, printListing } from "./print.ts";

export function addStudentCommands(program: Command, withPlatform: WithPlatform): void {
  const students = program.command("students").description("list, assign and reassign students");

  students
    .command("list")
    .description("list students and their counsellors")
    .option("--branch <branch>", "only this home branch, by code or name")
    .option("--counsellor <email>", "only this counsellor's")
    .addOption(new Option("--waiting", "only those with no counsellor").conflicts("counsellor"))
    .option("--json", "print JSON")
    .action((options: { branch?: string; counsellor?: string; waiting?: true; json?: true }) =>
      withPlatform(async ({ db }) => {
        const rows = await listStudents(db, {
          branchId: options.branch && (await findBranch(db, options.branch)).id,
          counsellorId: options.counsellor && (await findCounsellor(db, options.counsellor)).id,
          waiting: options.waiting,
        });
        printListing(rows, "No students.", options.json);
      }),
    );

  students
    .command("assign")
    .description("give some students, or a whole caseload, to a counsellor of any branch")
    .argument("[students...]", "each by e-mail, phone or id")
    .option("--from <email>", "every student of this counsellor")
    .requiredOption("--to <email>", "the counsellor who takes them")
    .action((named: string[], options: { from?: string; to: string }, command: Command) => {
      if (Boolean(options.from) === named.length > 0) {
        command.error("Name some students or give --from, but not both");
      }
      return withPlatform(async (platform) => {
        const to = await findActiveCounsellor(platform.db, options.to);
        const ids = new Set<string>();
        for (const typed of named) ids.add((await findStudent(platform, typed)).id);
        const from = options.from && (await findCounsellor(platform.db, options.from));
        const which = from ? { caseloadOf: from.id } : [...ids];
        const moved = (await reassignStudents(platform, which, to.id)).length;
        const already = ids.size > moved ? ` ${ids.size - moved} already had them.` : "";
        console.log(`Assigned ${counted(moved, "student")} to ${to.full_name}.${already}`);
      });
    });
}
