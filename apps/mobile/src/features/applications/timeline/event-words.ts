import { t } from "@lingui/core/macro";
import type {
  Application,
  EventDetail,
  StatusEvent,
  StepSummary,
} from "@overseas/domain/applications/application";
import { offerTermsSchema } from "@overseas/domain/applications/offer";
import type { Viewer } from "@overseas/domain/applications/urgency";
import { termLabel, type TermName, termValue } from "../offers/offer-words";
import { moveName, statusName } from "../status-words";
import { dueDate, ownerName } from "../steps/step-words";

export interface EventWords {
  title: string;
  lines?: string[];
}

function fromTo(from = "", to = ""): string {
  return t`From ${from} to ${to}`;
}

function detailChanges({ before, after }: EventDetail): EventWords {
  const changed = (["institute_name", "course", "intake"] as const).filter(
    (field) => before?.[field] !== after?.[field],
  );
  const titles: Record<string, string> = {
    course: t`Course changed`,
    intake: t`Intake changed`,
    "course,intake": t`Course and intake changed`,
    "institute_name,course": t`Institute and course changed`,
    "institute_name,intake": t`Institute and intake changed`,
    "institute_name,course,intake": t`Institute, course and intake changed`,
  };
  return {
    title: titles[changed.join(",")] ?? t`Institute changed`,
    lines: changed.map((field) => fromTo(before?.[field], after?.[field])),
  };
}

/** The offer's currency once entry `seq` was written, which a later correction may have changed. */
function currencyAt({ events, offer }: Application, seq: number): string | null | undefined {
  const stated = events.findLast((event) => event.seq <= seq && event.detail.terms?.currency);
  return stated?.detail.terms?.currency ?? offer?.currency;
}

function termLines({ seq, detail }: StatusEvent, application: Application): string[] {
  const { terms = {}, terms_before = {} } = detail;
  function said(name: TermName, given: typeof terms, at: number): string | undefined {
    const value = given[name];
    return value == null ? undefined : termValue(name, value, currencyAt(application, at));
  }
  return offerTermsSchema.keyof().options.flatMap((name) => {
    const label = termLabel(name);
    const [from, to] = [said(name, terms_before, seq - 1), said(name, terms, seq)];
    if (from) return to ? t`${label}: ${to}, was ${from}` : t`${label}: none, was ${from}`;
    return to && name !== "currency" ? `${label}: ${to}` : [];
  });
}

function stepTerms(step: StepSummary, viewer: Viewer): string {
  const who = ownerName(step.owner, viewer);
  const date = dueDate(step);
  return date ? t`${who} · by ${date}` : who;
}

function stepChanges({ step, step_before }: EventDetail, viewer: Viewer): EventWords {
  if (!step || !step_before) return { title: t`Step changed` };
  const [was = [], now = []] = [step_before, step].map((each) => [
    `“${each.text}”`,
    ownerName(each.owner, viewer),
    dueDate(each) ?? t`no date`,
  ]);
  const changes = now.flatMap((to, index) => (to === was[index] ? [] : fromTo(was[index], to)));
  const isSameText = step.text === step_before.text;
  return {
    title: isSameText && step.owner === step_before.owner ? t`Date changed` : t`Step changed`,
    lines: isSameText ? [step.text, ...changes] : changes,
  };
}

/** What one entry of an application's history says. */
export function eventWords(
  event: StatusEvent,
  application: Application,
  viewer: Viewer,
): EventWords {
  const { step, choice } = event.detail;
  const aboutStep = (title: string): EventWords => ({ title, lines: step && [step.text] });
  switch (event.kind) {
    case "created":
    case "moved":
      return {
        title: moveName(event.from_status, event.to_status),
        lines: termLines(event, application),
      };
    case "taken_back": {
      const status = statusName(event.to_status);
      return { title: t`Back to ${status}` };
    }
    case "note":
      return { title: t`Note` };
    case "details_changed":
      return detailChanges(event.detail);
    case "offer_changed":
      return { title: t`Offer terms changed`, lines: termLines(event, application) };
    case "choice_changed":
      if (!choice) return { title: t`Choice undone` };
      return { title: choice === "accept" ? t`Chose this offer` : t`Declined this offer` };
    case "step_set":
      return { title: t`Step added`, lines: step && [step.text, stepTerms(step, viewer)] };
    case "step_changed":
      return stepChanges(event.detail, viewer);
    case "step_done":
      return aboutStep(step?.state === "claimed" ? t`Reported done` : t`Marked as done`);
    case "step_confirmed":
      return aboutStep(t`Confirmed`);
    case "step_returned":
      return aboutStep(t`Not done`);
    case "step_reopened":
      return aboutStep(t`Step reopened`);
    case "step_dropped":
      return aboutStep(t`Step dropped`);
    case "step_chased":
      return aboutStep(t`Chased`);
  }
}
