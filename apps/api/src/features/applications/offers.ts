import type { Application } from "@overseas/domain/applications/application";
import type { editOffer } from "@overseas/domain/applications/endpoints";
import { offerStep, offerTerms } from "@overseas/domain/applications/offer";
import type { Choice, NewOffer, OfferTerms } from "@overseas/domain/applications/offer";
import type { Status } from "@overseas/domain/applications/status";
import type { Step } from "@overseas/domain/applications/step";
import { REPLY_STEP } from "@overseas/domain/applications/usual-steps";
import { editBetween } from "@overseas/domain/contract/edit";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { formatMoney } from "@overseas/domain/money/format-money";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, conflict } from "../../platform/refusal.ts";
import type { Refusal } from "../../platform/refusal.ts";
import { refuseClash } from "../../platform/refuse-clash.ts";
import { institutes } from "../institutes/tables.ts";
import { recordChange } from "./record-change.ts";
import { refuseIfClosed, refuseWithoutOffer } from "./refusals.ts";
import type { Author, Revision } from "./revision.ts";

const CURRENCIES = new Set(Intl.supportedValuesOf("currency"));

function depositWords({ deposit, currency }: OfferTerms): string {
  return deposit && currency
    ? `Pay the ${formatMoney(deposit, currency)} deposit`
    : "Pay the deposit";
}

/** The reply step, brought back if the counsellor dropped it. */
function replyStep(revision: Revision): Step {
  return (
    offerStep(revision.application, "reply") ??
    revision.addStep({ ...REPLY_STEP, usual_for: "offer_received" })
  );
}

/** A deposit is a step as soon as its sum or its date is known, unless the sum is nothing. */
function matchDepositStep(revision: Revision, before: OfferTerms, terms: OfferTerms): void {
  const { deposit, deposit_by: due_on } = terms;
  const step = offerStep(revision.application, "deposit");
  const hasChanged = deposit !== before.deposit || due_on !== before.deposit_by;
  const isAsked = deposit === null ? due_on !== null : deposit > 0;
  const wasReworded = step && step.text !== depositWords(before);
  const fields = { text: wasReworded ? step.text : depositWords(terms), due_on };
  if (step) {
    revision.changeStep(step, hasChanged && !isAsked ? revision.entering("dropped") : fields);
  } else if (hasChanged && isAsked) {
    revision.addStep({ kind: "deposit", owner: "student", ...fields });
  }
}

/** What the schema cannot judge. `path` is where the request holds the terms, for the field's name. */
function refuseBadTerms(
  given: Partial<OfferTerms>,
  path: "" | "offer.",
  standing?: OfferTerms,
): void {
  const { tuition, scholarship, deposit } = { ...standing, ...given };
  const bad = (name: keyof OfferTerms, message: string): Refusal =>
    badFields({ [path + name]: message });
  if (given.currency && !CURRENCIES.has(given.currency)) {
    throw bad("currency", "That is not a currency's code. Try one such as GBP");
  }
  if ((scholarship ?? 0) > (tuition ?? Infinity)) {
    throw bad("scholarship", "A year's scholarship cannot be more than its tuition");
  }
  if (given.deposit_by && deposit === 0) throw bad("deposit_by", "A deposit of 0 needs no date");
}

/** Judges the `offer` of a request that makes these moves. Terms without their move would be lost in silence. */
export function refuseBadOffer(offer: NewOffer | null | undefined, moves: readonly Status[]): void {
  if (!offer) return;
  if (moves.includes("offer_received")) refuseBadTerms(offer, "offer.");
  else if (
    Object.values(offer)
      .flat()
      .some((term) => term !== null && term !== "")
  ) {
    throw badFields({ offer: "An offer's terms go with the move to Offer received" });
  }
}

async function currencyOf(tx: Db, instituteId: string): Promise<string> {
  const rows = await tx
    .select({ currency: institutes.currency })
    .from(institutes)
    .where(eq(institutes.id, instituteId));
  return onlyRow(rows).currency;
}

/** Lays terms over the application's offer, or makes the offer from them. Dates and conditions become steps. */
export async function setTerms(
  tx: Db,
  revision: Revision,
  { conditions = [], ...given }: NewOffer,
): Promise<void> {
  const { application } = revision;
  const before = offerTerms(application);
  const terms = { ...before, ...given };
  terms.reference ||= null;
  if ((terms.tuition ?? terms.scholarship ?? terms.deposit) !== null) {
    terms.currency ??= await currencyOf(tx, application.institute_id);
  }

  const { reply_by, deposit_by, ...columns } = terms;
  application.offer = { ...columns, choice: application.offer?.choice ?? null };
  if (reply_by !== before.reply_by) revision.changeStep(replyStep(revision), { due_on: reply_by });
  matchDepositStep(revision, before, terms);
  for (const condition of conditions) {
    revision.addStep({ kind: "condition", owner: "student", ...condition });
  }
}

export function correctTerms(
  platform: Platform,
  author: Author,
  id: string,
  { was, note, ...given }: BodyOf<typeof editOffer>,
): Promise<Application> {
  return recordChange(platform, author, { id }, async (revision, tx) => {
    const { application } = revision;
    refuseIfClosed(application);
    refuseWithoutOffer(application);
    const before = offerTerms(application);
    refuseClash(before, was);
    refuseBadTerms(given, "", before);
    const canReply = application.status === "offer_received" || offerStep(application, "reply");
    if (given.reply_by && !canReply)
      throw badFields({ reply_by: "This offer has already been accepted" });

    await setTerms(tx, revision, given);
    const { was: terms_before, ...terms } = editBetween(before, offerTerms(application));
    if (Object.keys(terms).length > 0) {
      revision.record({ kind: "offer_changed", note, detail: { terms, terms_before } });
    } else if (note) revision.record({ kind: "note", note });
  });
}

/** A choice claims the reply step, and so sits with the counsellor until they act on it. */
export function setChoice(
  platform: Platform,
  author: Author,
  id: string,
  choice: Choice | null,
): Promise<Application> {
  return recordChange(platform, author, { id }, (revision) => {
    const { application } = revision;
    if (application.status !== "offer_received" || !application.offer) {
      throw conflict("no_offer", "This application has no offer that awaits a reply");
    }
    if (application.offer.choice === choice) return;
    application.offer = { ...application.offer, choice };
    const answered = revision.entering(choice ? "claimed" : "open");
    revision.changeStep(replyStep(revision), { ...answered, owner: "student" });
    revision.record({ kind: "choice_changed", detail: { choice } });
  });
}
