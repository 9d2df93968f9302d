import { t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { standingMoves } from "@overseas/domain/applications/history";
import { pendingChoice } from "@overseas/domain/applications/offer";
import { isVisaRefusal, type Status, STATUS_PATH } from "@overseas/domain/applications/status";

export function statusName(status: Status): string {
  return {
    draft: t`Draft`,
    submitted: t`Submitted`,
    offer_received: t`Offer received`,
    offer_accepted: t`Offer accepted`,
    visa_filed: t`Visa filed`,
    visa_granted: t`Visa granted`,
    refused: t`Refused`,
    withdrawn: t`Withdrawn`,
  }[status];
}

/** Names a move, telling a refused visa from a refused application. */
export function moveName(from: Status | null, to: Status): string {
  if (to !== "refused") return statusName(to);
  return isVisaRefusal(from, to) ? t`Visa refused` : t`Application refused`;
}

export function standingName({ events, status }: Application): string {
  return moveName(standingMoves(events).at(-1)?.from_status ?? null, status);
}

/** The 3 of "3 of 6". For a closed application, the stage at which it ended. */
export function stageReached({ events }: Application): number {
  return Math.min(standingMoves(events).length + 1, STATUS_PATH.length);
}

/** "MSc Data Science · Sep 2027", which breaks after the dot sooner than within the intake. */
export function courseLine({ course, intake }: Pick<Application, "course" | "intake">): string {
  return `${course}\u00A0· ${intake.replace(" ", "\u00A0")}`;
}

/** The student's answer to an offer, until the counsellor acts on it. */
export function choiceName(application: Application): string | undefined {
  const choice = pendingChoice(application);
  return choice ? { accept: t`Offer chosen`, decline: t`Offer declined` }[choice] : undefined;
}
