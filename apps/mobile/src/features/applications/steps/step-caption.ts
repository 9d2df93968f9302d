import { plural, t } from "@lingui/core/macro";
import type { Moment } from "@overseas/domain/applications/moment";
import { choiceToConfirm, isSpareReply, type Standing } from "@overseas/domain/applications/offer";
import type { Step } from "@overseas/domain/applications/step";
import {
  agendaGroup,
  awaitsChoice,
  daysWaited,
  isSetAside,
  type Viewer,
} from "@overseas/domain/applications/urgency";
import { formatDate } from "@/ui/format-date";
import { dueDate, ownerName } from "./step-words";

/** Who is reading, and what they call the other of the two. */
export interface Reader {
  role: Viewer;
  otherName: string;
}

function claimWords(step: Step, application: Standing, { role, otherName }: Reader): string {
  const choice = choiceToConfirm(step, application);
  if (!choice) {
    return role === "student" ? t`${otherName} is checking` : t`${otherName} says it is done`;
  }
  const who = role === "student" ? t`You` : otherName;
  return choice === "accept" ? t`${who} chose this offer` : t`${who} declined this offer`;
}

function ownerWords(step: Step, application: Standing, { role, otherName }: Reader): string {
  if (awaitsChoice(step, application)) {
    return role === "student" ? t`You, if you choose it` : t`${otherName}, if they choose it`;
  }
  if (isSetAside(step, application)) return t`Not asked while the offer is declined`;
  if (isSpareReply(step, application)) {
    return role === "student" ? t`${otherName} keeps it as a spare` : t`You keep it as a spare`;
  }
  const isOther = step.owner === (role === "student" ? "counsellor" : "student");
  return isOther ? otherName : ownerName(step.owner, role);
}

function whenWords(
  step: Step,
  application: Standing,
  { role }: Reader,
  moment: Moment,
): string | undefined {
  const date = dueDate(step);
  const isOurs = step.owner === "student" || step.owner === "counsellor";
  if (date && step.state === "claimed") return t`due ${date}`;
  if (date) return isOurs ? t`by ${date}` : t`expected by ${date}`;
  if (agendaGroup(step, application, moment, role) !== "quiet") return undefined;
  return plural(daysWaited(step, moment), { one: "# day, no date", other: "# days, no date" });
}

/** "You · by Mon 11 Jan", "Condition · Meera is checking" or "Condition · met on 4 Jan". */
export function stepCaption(
  step: Step,
  application: Standing,
  reader: Reader,
  moment: Moment,
): string {
  const isCondition = step.kind === "condition";
  if (step.state === "done") {
    const day = formatDate(step.since);
    return isCondition ? t`Condition · met on ${day}` : t`Done on ${day}`;
  }
  const who = (step.state === "claimed" ? claimWords : ownerWords)(step, application, reader);
  return [isCondition && t`Condition`, who, whenWords(step, application, reader, moment)]
    .filter(Boolean)
    .join(" · ");
}
