import { emailField } from "@overseas/domain/accounts/credentials";
import type { Command } from "commander";
import {
  closeStudentAccount,
  freeCredential,
  readdressAccount,
} from "../../features/administration/accounts.ts";
import { findAccount, findStudent } from "../../features/administration/directory.ts";
import { readPhoneNumber } from "../../features/profiles/phone-number.ts";
import { issueResetCode, RESET_CODE_HOURS } from "../../features/sign-in/password-reset.ts";
import type { Feature } from "../../platform/feature.ts";
import type { Platform } from "../../platform/platform.ts";
import { validate } from "../../platform/read-input.ts";
import type { WithPlatform } from "./admin-task.ts";

const WHO = "by e-mail, phone or id";
const FATE_OF_HOLDER = {
  unheld: "No account signs in with it.",
  closed: "Its account was empty, and has been closed.",
  kept: "Its account keeps its other way in.",
};

/** Loaded on demand, so that the other commands start without the whole server. */
async function loadFeatures(): Promise<Feature[]> {
  return (await import("../../features.ts")).FEATURES;
}

export async function printPasswordCode(platform: Platform, email: string): Promise<void> {
  const code = await issueResetCode(platform, email);
  console.log(`One-time code for ${email}: ${code}`);
  console.log(
    `They enter it within ${RESET_CODE_HOURS} hours, under "Forgot password?" on Sign in, and choose a password.`,
  );
}

export function addAccountCommands(program: Command, withPlatform: WithPlatform): void {
  const accounts = program
    .command("accounts")
    .description("free an address or number; re-address or close an account");

  accounts
    .command("free")
    .summary("let another account have an e-mail or a verified number")
    .description(
      "Let another account have an e-mail or a verified number. " +
        "It may close an empty account, and never takes the last way into one that holds records.",
    )
    .argument("<email-or-phone>")
    .action((typed: string) =>
      withPlatform(async (platform) => {
        const [kind, value] = typed.includes("@")
          ? (["email", validate(emailField, typed)] as const)
          : (["phone", readPhoneNumber(typed, platform.config.PHONE_REGION)] as const);
        const fate = await freeCredential(platform, await loadFeatures(), kind, value);
        console.log(`${value} is free. ${FATE_OF_HOLDER[fate]}`);
      }),
    );

  accounts
    .command("readdress")
    .description("give a student or counsellor another e-mail to sign in with")
    .argument("<account>", WHO)
    .argument("<email>")
    .action((named: string, typed: string) =>
      withPlatform(async (platform) => {
        const email = validate(emailField, typed);
        const account = await findAccount(platform, named);
        await readdressAccount(platform, account, email);
        console.log(`The account's e-mail is now ${email}.`);
        if (!account.password_hash && !account.disabled_at)
          await printPasswordCode(platform, email);
      }),
    );

  accounts
    .command("close")
    .description("delete a student's account, as they can themselves")
    .argument("<student>", WHO)
    .option("--erase-records", "even if it holds records; this cannot be undone")
    .action((named: string, options: { eraseRecords?: true }) =>
      withPlatform(async (platform) => {
        const { id } = await findStudent(platform, named);
        await closeStudentAccount(platform, await loadFeatures(), id, options);
        console.log("Closed the account. The server erases what it held within the hour.");
      }),
    );

  program
    .command("password-code")
    .summary("issue a one-time code that sets or resets a password")
    .description(
      "Issue a one-time code with which a counsellor or student sets a new password. " +
        "It opens the account and ends every other way in, so be sure who is asking. A new code cancels the last.",
    )
    .argument("<email>")
    .action((email: string) => withPlatform((platform) => printPasswordCode(platform, email)));
}
