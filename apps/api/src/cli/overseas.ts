import { Command } from "commander";
import manifest from "../../../../package.json" with { type: "json" };
import { addAdminCommands } from "./admin/admin-commands.ts";
import { demoCommand } from "./demo-command.ts";
import { serveCommand } from "./serve-command.ts";
import { withPlatform } from "./with-platform.ts";

const program: Command = new Command("overseas")
  .description("The server of an overseas study consultancy's app")
  .version(manifest.version)
  .addCommand(demoCommand)
  .addCommand(serveCommand);
addAdminCommands(program, withPlatform);

try {
  await program.parseAsync();
} catch (error) {
  if (process.env.LOG_LEVEL === "debug") throw error;
  program.error(error instanceof Error ? error.message : String(error));
}
