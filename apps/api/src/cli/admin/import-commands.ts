import { Argument } from "commander";
import type { Command } from "commander";
import { stringify } from "csv-stringify/sync";
import { BRANCH_COLUMNS, importBranches } from "../../features/imports/import-branches.ts";
import { importInstitutes } from "../../features/imports/import-institutes.ts";
import { INSTITUTE_COLUMNS } from "../../features/imports/institute-columns.ts";
import type { Columns } from "../../features/imports/read-table.ts";
import type { ImportReport } from "../../features/imports/run-import.ts";
import type { WithPlatform } from "./admin-task.ts";
import { counted, printable } from "./print.ts";

const KINDS = {
  branches: { run: importBranches, columns: BRANCH_COLUMNS },
  institutes: { run: importInstitutes, columns: INSTITUTE_COLUMNS },
};
type Kind = keyof typeof KINDS;

const LINES_SHOWN = 25;

interface ImportOptions {
  dryRun?: true;
  encoding: string;
  verbose?: true;
}

function abridged(label: string, lines: string[], verbose = false): string[] {
  const shown = lines.slice(0, verbose ? undefined : LINES_SHOWN);
  const rest = lines.length - shown.length;
  const more = rest > 0 ? [`${label}: and ${rest} more, which --verbose shows`] : [];
  return [...shown.map((line) => `${label}: ${printable(line)}`), ...more];
}

function describeChange({ name, changes }: ImportReport["changed"][number]): string {
  const shown = (value: unknown): string => (value === null ? "unknown" : JSON.stringify(value));
  const parts = changes.map(({ column, from, to }) => `${column} ${shown(from)} -> ${shown(to)}`);
  return `${name}: ${parts.join("; ")}`;
}

function printReport(kind: Kind, report: ImportReport, { dryRun, verbose }: ImportOptions): void {
  const { added, changed, unchanged, errors, warnings } = report;
  for (const line of abridged("warning", warnings, verbose)) console.error(line);
  if (errors.length > 0) {
    const verdict = `Nothing was imported. Fix the ${counted(errors.length, "error")} and run it again.`;
    throw new Error([...abridged("error", errors, verbose), verdict].join("\n"));
  }
  for (const line of abridged("changed", changed.map(describeChange), verbose)) console.log(line);
  console.log(`${kind}: ${added} added, ${changed.length} changed, ${unchanged} unchanged`);
  if (dryRun) console.log("This was a dry run: nothing was saved.");
}

export function addImportCommands(program: Command, withPlatform: WithPlatform): void {
  const kindArgument = new Argument("<kind>").choices(Object.keys(KINDS));

  program
    .command("template")
    .description("print a CSV file with the headings to import, and one example row")
    .addArgument(kindArgument)
    .action((kind: Kind) => {
      const columns: Columns = KINDS[kind].columns;
      const shown = Object.entries(columns).filter(([, { example }]) => example);
      const row = Object.fromEntries(shown.map(([heading, { example }]) => [heading, example]));
      console.log(stringify([row], { header: true, eof: false }));
    });

  program
    .command("import")
    .summary("add and update branches or institutes from CSV or XLSX")
    .description(
      "Add and update branches or institutes from a spreadsheet, all rows or none. A row is " +
        "matched by its code, else by name, city and destination. Nothing is ever deleted.",
    )
    .addArgument(kindArgument)
    .argument("<file>", 'CSV or XLSX; "overseas template" shows the columns')
    .option("--dry-run", "check the file and say what would change")
    .option("--encoding <name>", "of a CSV file, such as windows-1252", "utf-8")
    .option("--verbose", `list every error, warning and change, not the first ${LINES_SHOWN}`)
    .action((kind: Kind, path: string, options: ImportOptions) =>
      withPlatform(async (platform) => {
        const request = { path, encoding: options.encoding, dryRun: options.dryRun ?? false };
        printReport(kind, await KINDS[kind].run(platform, request), options);
      }),
    );
}
