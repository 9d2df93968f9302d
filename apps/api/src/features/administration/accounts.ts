import { eq } from "drizzle-orm";
import type { Feature } from "../../platform/feature.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict } from "../../platform/refusal.ts";
import type { Refusal } from "../../platform/refusal.ts";
import { transact } from "../../platform/transaction.ts";
import { closeAccount } from "../account-closing/close-account.ts";
import { freeEmail, freePhone } from "../account-closing/free-credentials.ts";
import { holdsRecords } from "../account-closing/holds-records.ts";
import { publishProfileChange } from "../profiles/load-profile.ts";
import { profiles } from "../profiles/tables.ts";
import type { Account } from "../profiles/tables.ts";
import { lockEmail, lockPhone } from "../sign-in/holders.ts";
import { cancelCode } from "../sign-in/one-time-codes.ts";

/** Says whose address it is, and names the command that leads on from there. */
export function emailTaken({ email, role, disabled_at }: Account): Refusal {
  const staff = disabled_at
    ? `a disabled counsellor. Use "overseas staff enable", or "overseas accounts readdress" to free the address`
    : "a counsellor already";
  const student = `a student's address. Free it with "overseas accounts free ${email}"`;
  return conflict("email_taken", `${email} is ${role === "counsellor" ? staff : student}`);
}

const CREDENTIALS = {
  email: { lock: lockEmail, free: freeEmail },
  phone: { lock: lockPhone, free: freePhone },
};

/** Lets another account have an e-mail or a proved number, and says what became of its holder. */
export function freeCredential(
  platform: Platform,
  features: readonly Feature[],
  kind: keyof typeof CREDENTIALS,
  value: string,
): Promise<"unheld" | "closed" | "kept"> {
  return transact(platform, async (tx) => {
    const holder = await CREDENTIALS[kind].lock(tx, value);
    if (!holder) return "unheld";
    if (kind === "email" && holder.role === "counsellor") throw emailTaken(holder);
    const freed = await CREDENTIALS[kind].free(platform, tx, features, holder);
    if (freed !== "refused") return freed;
    throw conflict(
      "holds_records",
      `${value} is the only way into an account that holds records. ` +
        `Give it another with "overseas accounts readdress ${holder.id} <email>", ` +
        `or see "overseas accounts close ${holder.id}"`,
    );
  });
}

export function readdressAccount(
  platform: Platform,
  account: Account,
  email: string,
): Promise<void> {
  return transact(platform, async (tx) => {
    const holder = await lockEmail(tx, email);
    if (holder && holder.id !== account.id) throw emailTaken(holder);
    await tx.update(profiles).set({ email }).where(eq(profiles.id, account.id));
    // A code that is still out was meant for the owner of the former address.
    await cancelCode(platform, tx, account.id);
    tx.afterCommit(() => publishProfileChange(platform, account));
  });
}

/** Does what the student's own "Delete account" does. */
export function closeStudentAccount(
  platform: Platform,
  features: readonly Feature[],
  id: string,
  { eraseRecords = false }: { eraseRecords?: boolean },
): Promise<void> {
  return transact(platform, async (tx) => {
    if (!eraseRecords && (await holdsRecords(tx, features, id))) {
      throw conflict(
        "holds_records",
        "This account holds records. Add --erase-records to erase them for good",
      );
    }
    await closeAccount(platform, tx, features, id);
  });
}
