import { t } from "@lingui/core/macro";
import { daysSince, type Moment } from "@overseas/domain/applications/moment";
import { choiceToConfirm, isSpareReply } from "@overseas/domain/applications/offer";
import {
  type AgendaGroup,
  awaitsChoice,
  daysWaited,
  isAskedOfStudent,
} from "@overseas/domain/applications/urgency";
import type { AgendaItem } from "@overseas/domain/caseload/agenda-item";
import { dueDate } from "@/features/applications/steps/step-words";
import { formatDate, formatTime } from "@/ui/format-date";
import { dayCount, dotted } from "../row-words";

export function groupName(group: AgendaGroup): string {
  return {
    overdue: t`Overdue`,
    soon: t`Today and tomorrow`,
    to_confirm: t`To confirm`,
    week: t`Next 7 days`,
    quiet: t`Gone quiet`,
    later: t`Later, or with no date`,
  }[group];
}

export function itemTitle({ step, application }: AgendaItem): string {
  if (isSpareReply(step, application)) return t`Reply to the spare offer`;
  const choice = choiceToConfirm(step, application);
  if (!choice) return step.text;
  return choice === "accept" ? t`Chose this offer` : t`Declined this offer`;
}

function sinceWords(instant: string, moment: Moment): string {
  const days = daysSince(instant, moment);
  if (days === 1) return t`Since yesterday`;
  const when = days > 1 ? formatDate(instant) : formatTime(instant);
  return t`Since ${when}`;
}

/** A wait is told as a length, so that it is never taken for a deadline. */
function timing({ group, step }: AgendaItem, moment: Moment): string | undefined {
  if (group === "overdue" || group === "soon") return undefined;
  if (group === "to_confirm") {
    if (!step.due_on) return sinceWords(step.since, moment);
    const date = formatDate(step.due_on);
    return step.kind === "reply" ? t`Reply by ${date}` : t`Due ${date}`;
  }
  if (step.due_on) return dueDate(step);
  const days = daysWaited(step, moment);
  const waited = dayCount(days);
  if (step.chased_at) return days === 0 ? t`Chased today` : t`Chased ${waited} ago`;
  return days === 0 ? t`No date` : t`${waited}, no date`;
}

/** What a row says of time, beyond the tag of an overdue or imminent step. */
export function whenWords(item: AgendaItem, moment: Moment): string {
  const { step, application, unseen } = item;
  return dotted(
    timing(item, moment),
    awaitsChoice(step, application) && t`if chosen`,
    unseen && isAskedOfStudent(step, application) && t`not seen`,
  );
}
