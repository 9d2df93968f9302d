import { t } from "@lingui/core/macro";
import type { Profile } from "@overseas/domain/accounts/profile";
import type { Application, StatusEvent } from "@overseas/domain/applications/application";
import { isNewToStudent, standingMoves } from "@overseas/domain/applications/history";
import { stepsAhead } from "@overseas/domain/applications/status";
import { formatMoment } from "@/ui/format-date";
import { statusName } from "../status-words";
import { eventWords, type EventWords } from "./event-words";

export type Marker = "done" | "current" | "ahead" | "refused" | "withdrawn" | "undone" | "aside";

export interface TimelineEntry extends EventWords {
  key: string;
  marker: Marker;
  /** When, and by whom. Statuses still ahead have neither. */
  byline?: string;
  note?: string | null;
  /** The student has yet to see it. */
  isNew?: boolean;
}

function markerFor(event: StatusEvent, milestones: readonly StatusEvent[]): Marker {
  if (!milestones.includes(event)) return event.kind === "moved" ? "undone" : "aside";
  if (event.to_status === "refused" || event.to_status === "withdrawn") return event.to_status;
  return event === milestones.at(-1) && event.to_status !== "visa_granted" ? "current" : "done";
}

/**
 * For a student, everything that has happened, oldest first, and then the statuses still ahead.
 * A counsellor knows the road, and gets the latest first.
 */
export function timelineEntries(
  application: Application,
  viewer: Pick<Profile, "id" | "role">,
  now: Date,
): TimelineEntry[] {
  const { events, status } = application;
  const milestones = [...events.slice(0, 1), ...standingMoves(events)];
  const history = events.map((event): TimelineEntry => {
    const author = event.by_id === viewer.id ? t`you` : event.by_name;
    return {
      key: event.id,
      marker: markerFor(event, milestones),
      ...eventWords(event, application, viewer.role),
      byline: [formatMoment(event.at, now), author].filter(Boolean).join(" · "),
      note: event.note,
      isNew: isNewToStudent(application, event),
    };
  });
  if (viewer.role === "counsellor") return history.reverse();
  const ahead = stepsAhead(status).map((step): TimelineEntry => ({
    key: step,
    marker: "ahead",
    title: statusName(step),
  }));
  return [...history, ...ahead];
}
