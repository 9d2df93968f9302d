import type { Command } from "commander";
import { addAccountCommands } from "./account-commands.ts";
import { addDestinationCommands } from "./destination-commands.ts";
import { addImportCommands } from "./import-commands.ts";
import { addRateCommands } from "./rate-commands.ts";
import { addRestoreCommands } from "./restore-commands.ts";
import { addStaffCommands } from "./staff-commands.ts";
import { addStudentCommands } from "./student-commands.ts";
import type { WithPlatform } from "./admin-task.ts";

/** The subcommands that administer a consultancy. A failure is thrown, with a message fit to print. */
export function addAdminCommands(program: Command, withPlatform: WithPlatform): void {
  addImportCommands(program, withPlatform);
  addStaffCommands(program, withPlatform);
  addStudentCommands(program, withPlatform);
  addAccountCommands(program, withPlatform);
  addDestinationCommands(program, withPlatform);
  addRateCommands(program, withPlatform);
  addRestoreCommands(program, withPlatform);
}
