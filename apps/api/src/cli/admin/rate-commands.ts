import { calendarDateField } from "@overseas/domain/contract/fields";
import { readTypedNumber } from "@overseas/domain/eligibility/typed-number";
import { HOME_CURRENCY } from "@overseas/domain/money/rates";
import type { Command } from "commander";
import { loadQuotes, loadRates, resetRates, setRates } from "../../features/destinations/rates.ts";
import type { Db } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { WithPlatform } from "./admin-task.ts";

function readCurrency(typed: string): string {
  const code = typed.trim().toUpperCase();
  if (code !== HOME_CURRENCY && Intl.supportedValuesOf("currency").includes(code)) return code;
  throw new Error(`${typed} is not the code of a foreign currency, such as GBP`);
}

function readRates(pairs: string[]): Map<string, number> {
  const rates = new Map<string, number>();
  for (const pair of pairs) {
    const [code = "", ...figure] = pair.split("=");
    const rupees = readTypedNumber(figure.join("="));
    if (rupees === null || rupees <= 0) {
      throw new Error(`Could not read ${pair}. Give the rupees for one unit, as in GBP=127.2`);
    }
    const currency = readCurrency(code);
    if (rates.has(currency)) throw new Error(`Give ${currency} once`);
    rates.set(currency, rupees);
  }
  return rates;
}

async function printRates(db: Db): Promise<void> {
  for (const { currency, rupees, quoted_on } of await loadQuotes(db)) {
    console.log(`${currency}  ${String(rupees).padStart(8)}  ${quoted_on}`);
  }
  console.log(`The app dates them all by the oldest, ${(await loadRates(db)).on}.`);
}

export function addRateCommands(program: Command, withPlatform: WithPlatform): void {
  const rates = program.command("rates").description("list and change the exchange rates");

  rates
    .command("list", { isDefault: true })
    .description("print the rupees for one unit of each currency")
    .action(() => withPlatform(({ db }) => printRates(db)));

  rates
    .command("set")
    .description("change the rates given, all or none; open apps follow at once")
    .argument("<rates...>", "rupees for one unit, such as GBP=127.2 USD=96.09")
    .option("--on <date>", "the day they were quoted, as YYYY-MM-DD (default: today)")
    .action((pairs: string[], { on }: { on?: string }) =>
      withPlatform(async (platform) => {
        const { today } = currentMoment(platform);
        const quoted_on = calendarDateField.safeParse(on ?? today).data;
        if (!quoted_on || quoted_on > today) {
          throw new Error(`Give --on as a day no later than today, such as ${today}`);
        }
        const quotes = [...readRates(pairs)].map(([currency, rupees]) => ({
          currency,
          rupees,
          quoted_on,
        }));
        await setRates(platform, quotes);
        await printRates(platform.db);
      }),
    );

  rates
    .command("reset")
    .description("go back to the built-in rate, or to none")
    .argument("<currencies...>", "codes, such as CHF")
    .action((codes: string[]) =>
      withPlatform(async (platform) => {
        await resetRates(platform, codes.map(readCurrency));
        await printRates(platform.db);
      }),
    );
}
