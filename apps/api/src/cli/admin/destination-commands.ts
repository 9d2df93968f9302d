import { readFile, writeFile } from "node:fs/promises";
import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import type { Destination } from "@overseas/domain/destinations/destination";
import { Option } from "commander";
import type { Command } from "commander";
import { loadGuides, replaceGuides } from "../../features/destinations/service.ts";
import { Refusal } from "../../platform/refusal.ts";
import type { WithPlatform } from "./admin-task.ts";

async function readJsonFile(path: string): Promise<unknown> {
  try {
    // Unlike `toString`, this drops the byte-order mark that Notepad adds.
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(await readFile(path)));
  } catch (error) {
    throw new Error(`Could not read ${path} as UTF-8 JSON: ${(error as Error).message}`);
  }
}

function listEveryFault(error: unknown): never {
  if (!(error instanceof Refusal && error.fields)) throw error;
  const faults = Object.entries(error.fields).map(([path, cause]) => `${path}: ${cause}`);
  throw new Error([...faults, "Nothing was imported."].join("\n"));
}

export function addDestinationCommands(program: Command, withPlatform: WithPlatform): void {
  const destinations = program
    .command("destinations")
    .description("export and import destination content and eligibility thresholds");

  destinations
    .command("export")
    .description("write the guides as JSON, to edit and import again")
    .argument("[file]", "where to write (default: standard output)")
    .addOption(new Option("--only <destinations...>", "just these").choices(DESTINATIONS))
    .action((file: string | undefined, { only }: { only?: Destination[] }) =>
      withPlatform(async ({ db }) => {
        const all = await loadGuides(db);
        const guides = all.filter(({ destination }) => only?.includes(destination) ?? true);
        const json = JSON.stringify(guides, null, 2);
        if (!file) return console.log(json);
        await writeFile(file, `${json}\n`);
        console.log(`Wrote ${guides.map(({ destination }) => destination).join(", ")} to ${file}.`);
      }),
    );

  destinations
    .command("import")
    .description("replace the guides that are in the file, all or none")
    .argument("<file>", 'JSON from "overseas destinations export"')
    .option("--dry-run", "check the file and say what would change")
    .action((file: string, { dryRun }: { dryRun?: true }) =>
      withPlatform(async (platform) => {
        const guides = await readJsonFile(file);
        const outcome = await replaceGuides(platform, guides, { dryRun }).catch(listEveryFault);
        console.log(`Changed: ${outcome.changed.join(", ") || "none"}`);
        console.log(`Unchanged: ${outcome.unchanged.join(", ") || "none"}`);
        if (dryRun) console.log("This was a dry run: nothing was saved.");
      }),
    );
}
