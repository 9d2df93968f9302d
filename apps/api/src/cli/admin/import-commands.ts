import { Argument, InvalidArgumentError } from "commander";
import type { Command } from "commander";
import { stringify } from "csv-stringify/sync";
import type { Columns } from "../../features/imports/columns.ts";
import { someOf } from "../../features/imports/findings.ts";
import { BRANCH_COLUMNS, importBranches } from "../../features/imports/import-branches.ts";
import { importInstitutes } from "../../features/imports/institutes/import-institutes.ts";
import { INSTITUTE_COLUMNS } from "../../features/imports/institutes/institute-columns.ts";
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
  destination?: string;
  city?: string;
  sheet?: string[];
  column?: [ours: string, theirs: string][];
}

function addSheet(name: string, earlier: string[] = []): string[] {
  return [...earlier, name];
}

function addColumn(pair: string, earlier: ImportOptions["column"] = []): ImportOptions["column"] {
  const [, ours, theirs = ""] = /^([^=]+)=(.*)$/s.exec(pair) ?? [];
  if (!ours) throw new InvalidArgumentError('Write ours=theirs, such as name="Provider".');
  return [...earlier, [ours, theirs]];
}

function abridged(label: string, lines: string[], verbose = false): string[] {
  const shown = lines.slice(0, verbose ? undefined : LINES_SHOWN);
  const rest = lines.length - shown.length;
  const more = rest > 0 ? [`${label}: and ${rest} more, which --verbose shows`] : [];
  return [...shown.map((line) => `${label}: ${printable(line)}`), ...more];
}

function printReport(kind: Kind, report: ImportReport, { dryRun, verbose }: ImportOptions): void {
  const { added, changed, unchanged, findings } = report;
  const { errors, warnings, headings, skipped } = findings;
  if (dryRun) for (const line of headings) console.log(`heading: ${printable(line)}`);
  for (const line of abridged("warning", warnings, verbose)) console.error(line);
  if (errors.length > 0) {
    const verdict = `Nothing was imported. Fix the ${counted(errors.length, "error")} and run it again.`;
    throw new Error([...abridged("error", errors, verbose), verdict].join("\n"));
  }
  for (const line of abridged("changed", changed, verbose)) console.log(line);
  for (const [reason, { rows, examples }] of skipped) {
    const which = examples.size > 0 ? ` (${printable(someOf([...examples]))})` : "";
    console.log(`skipped: ${counted(rows, "row")} ${reason}${which}`);
  }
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
        "matched by its code, else by name, city and destination. Rows of courses fold into their " +
        "institutes. Nothing is ever deleted.",
    )
    .addArgument(kindArgument)
    .argument("<file>", 'CSV or XLSX; "overseas template" shows the columns')
    .option("--dry-run", "show how each heading is read and what would change")
    .option("--destination <country>", "for institutes whose country the file leaves out")
    .option("--city <city>", "for rows whose city the file leaves out")
    .option("--sheet <name>", "read this sheet of a workbook; may be repeated", addSheet)
    .option("--column <ours=theirs>", "the file's heading for a column; may be repeated", addColumn)
    .option("--encoding <name>", "of a CSV file, such as windows-1252", "utf-8")
    .option("--verbose", `list every error, warning and change, not the first ${LINES_SHOWN}`)
    .action((kind: Kind, path: string, options: ImportOptions) =>
      withPlatform(async (platform) => {
        const { encoding, destination, city, sheet = [], column = [], dryRun = false } = options;
        const supplied = { destination, city };
        const request = { path, encoding, supplied, sheets: sheet, headings: column, dryRun };
        printReport(kind, await KINDS[kind].run(platform, request), options);
      }),
    );
}
