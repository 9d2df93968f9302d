import { Command } from "commander";
import manifest from "../../../../package.json" with { type: "json" };
import { demoCommand } from "./demo-command.ts";
import { serveCommand } from "./serve-command.ts";

const program: Command = new Command("overseas")
  .description("The server of an overseas study consultancy's app")
  .version(manifest.version)
  .addCommand(demoCommand)
  .addCommand(serveCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (process.env.LOG_LEVEL === "debug") throw error;
  program.error(error instanceof Error ? error.message : String(error));
}
