import type { Command } from "commander";
import { addDestinationCommands } from "./destination-commands.ts";
import { addImportCommands } from "./import-commands.ts";
import { addStaffCommands } from "./staff-commands.ts";
import { addStudentCommands } from "./student-commands.ts";
import type { WithPlatform } from "./admin-task.ts";

/** The subcommands that administer a consultancy. A failure is thrown, with a message fit to print. */
export function addAdminCommands(program: Command, withPlatform: WithPlatform): void {
  addImportCommands(program, withPlatform);
  addStaffCommands(program, withPlatform);
  addStudentCommands(program, withPlatform);
  addDestinationCommands(program, withPlatform);
}
