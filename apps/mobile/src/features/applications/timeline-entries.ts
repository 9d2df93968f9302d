import { t } from "@lingui/core/macro";
import type { Profile } from "@overseas/domain/accounts/profile";
import type { Application, StatusEvent } from "@overseas/domain/applications/application";
import { isNewToStudent, standingMoves } from "@overseas/domain/applications/history";
import { stepsAhead } from "@overseas/domain/applications/status";
import { formatMoment } from "@/ui/format-date";
import { moveName, statusName } from "./status-words";
import { stepTerms } from "./step-words";

export type Marker = "done" | "current" | "ahead" | "refused" | "withdrawn" | "undone" | "aside";

export interface TimelineEntry {
  key: string;
  marker: Marker;
  title: string;
  /** When, and by whom. Steps still ahead have neither. */
  byline?: string;
  lines?: string[];
  note?: string | null;
  isNew?: boolean;
}

type Viewer = Pick<Profile, "id" | "role">;

function detailChanges({
  before,
  after,
}: StatusEvent["detail"]): Pick<TimelineEntry, "title" | "lines"> {
  const changed = (["course", "intake"] as const).filter(
    (field) => before?.[field] !== after?.[field],
  );
  const titles: Record<string, string> = {
    course: t`Course changed`,
    intake: t`Intake changed`,
    "course,intake": t`Course and intake changed`,
  };
  return {
    title: titles[changed.join(",")] ?? t`Institute changed`,
    lines: changed.map((field) => {
      const [from, to] = [before?.[field] ?? "", after?.[field] ?? ""];
      return t`From ${from} to ${to}`;
    }),
  };
}

function wordsFor(
  event: StatusEvent,
  viewer: Viewer,
  now: Date,
): Pick<TimelineEntry, "title" | "lines"> {
  const { step } = event.detail;
  switch (event.kind) {
    case "created":
    case "moved":
      return { title: moveName(event.from_status, event.to_status) };
    case "taken_back": {
      const status = statusName(event.to_status);
      return { title: t`Back to ${status}` };
    }
    case "note":
      return { title: t`Note` };
    case "details_changed":
      return detailChanges(event.detail);
    case "step_set":
      return {
        title: t`Next step set`,
        lines: step && [step.text, stepTerms(step, viewer.role, now)],
      };
    case "step_done":
      return { title: t`Marked as done`, lines: step && [step.text] };
  }
}

function markerFor(event: StatusEvent, milestones: readonly StatusEvent[]): Marker {
  if (!milestones.includes(event)) return event.kind === "moved" ? "undone" : "aside";
  if (event.to_status === "refused" || event.to_status === "withdrawn") return event.to_status;
  return event === milestones.at(-1) && event.to_status !== "visa_granted" ? "current" : "done";
}

/** Everything that has happened, oldest first, and then the steps still ahead. */
export function timelineEntries(
  application: Application,
  viewer: Viewer,
  now: Date,
): TimelineEntry[] {
  const { events, status } = application;
  const milestones = [...events.slice(0, 1), ...standingMoves(events)];
  const history = events.map((event): TimelineEntry => {
    const author = event.by_id === viewer.id ? t`you` : event.by_name;
    return {
      key: event.id,
      marker: markerFor(event, milestones),
      ...wordsFor(event, viewer, now),
      byline: [formatMoment(event.at, now), author].filter(Boolean).join(" · "),
      note: event.note,
      isNew: viewer.role === "student" && isNewToStudent(application, event),
    };
  });
  const ahead = stepsAhead(status).map((step): TimelineEntry => ({
    key: step,
    marker: "ahead",
    title: statusName(step),
  }));
  return [...history, ...ahead];
}
