import { t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { isNewToStudent, standingMoves } from "@overseas/domain/applications/history";
import type { Status } from "@overseas/domain/applications/status";
import type { Batch } from "@overseas/domain/batches/batch";
import { type Document, type Standing, standingOf } from "@overseas/domain/documents/document";
import type { Visit } from "@overseas/domain/visits/visit";
import IconBook from "@tabler/icons-react-native/IconBook";
import IconCalendarX from "@tabler/icons-react-native/IconCalendarX";
import IconFileAlert from "@tabler/icons-react-native/IconFileAlert";
import IconFileCheck from "@tabler/icons-react-native/IconFileCheck";
import IconMailOpened from "@tabler/icons-react-native/IconMailOpened";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import IconUser from "@tabler/icons-react-native/IconUser";
import { standingName } from "@/features/applications/status-words";
import { eventWords } from "@/features/applications/timeline/event-words";
import { batchStart, modeName } from "@/features/batches/batch-words";
import { formatDate } from "@/ui/format-date";
import type { IconSource } from "@/ui/icon";
import type { Tone } from "@/ui/tokens";

// Each is worded from its subject as it stands now, so an offer that was taken back is never announced.

export interface NewsWords {
  title: string;
  /** In place of the time of the change. */
  subtitle?: string;
  icon: IconSource;
  tone: Tone;
}

function moveWords(application: Application): NewsWords {
  const institute = application.institute.name;
  const refusal = standingName(application);
  const words: Record<Status, [title: string, tone: Tone, icon?: IconSource]> = {
    draft: [t`A draft for ${institute}`, "blue"],
    submitted: [t`Submitted to ${institute}`, "blue"],
    offer_received: [t`An offer from ${institute}`, "green", IconMailOpened],
    offer_accepted: [t`Offer accepted at ${institute}`, "green"],
    visa_filed: [t`Visa filed for ${institute}`, "blue"],
    visa_granted: [t`Visa granted for ${institute}`, "green"],
    refused: [t`${refusal}: ${institute}`, "red"],
    withdrawn: [t`Withdrawn from ${institute}`, "neutral"],
  };
  const [title, tone, icon = IconRoute] = words[application.status];
  return { title, tone, icon };
}

/** A new status speaks for all the changes. Without one, the latest does. */
export function applicationWords(application: Application): NewsWords | undefined {
  const { events, institute } = application;
  const arrival = standingMoves(events).at(-1) ?? events[0];
  if (arrival && isNewToStudent(application, arrival)) return moveWords(application);

  const latest = events.findLast((event) => isNewToStudent(application, event));
  if (!latest) return undefined;
  const { title, lines = [] } = eventWords(latest, application, "student");
  return {
    title: `${title}: ${institute.name}`,
    subtitle: lines[0],
    icon: IconRoute,
    tone: "blue",
  };
}

export function documentWords(document: Document, name: string): NewsWords {
  const words: Record<Standing, [title: string, tone: Tone, icon?: IconSource]> = {
    pending: [t`Waiting for review: ${name}`, "amber"],
    verified: [document.added_by_staff ? t`Added for you: ${name}` : t`Verified: ${name}`, "green"],
    rejected: [t`Rejected: ${name}`, "red", IconFileAlert],
    settled: [t`Nothing more needed: ${name}`, "green"],
    retracted: [t`Taken back: ${name}`, "neutral", IconFileAlert],
  };
  const [title, tone, icon = IconFileCheck] = words[standingOf(document)];
  return { title, tone, icon };
}

/** A visit's one notice is of its cancellation. Once its day is over, the visit is no longer listed. */
export function visitWords(visit: Visit | undefined, now: Date): NewsWords {
  return {
    title: t`Your session was cancelled`,
    subtitle: visit && `${visit.institute.name}\u00A0· ${formatDate(visit.date, now)}`,
    icon: IconCalendarX,
    tone: "red",
  };
}

export function batchWords(batch: Batch, now: Date): NewsWords {
  const { exam, status, timing, mode } = batch;
  if (status === "cancelled") {
    return { title: t`Your ${exam} batch was cancelled`, icon: IconBook, tone: "red" };
  }
  return {
    title: t`Your ${exam} batch has changed`,
    subtitle: [batchStart(batch, now), timing, modeName(mode)].join("\u00A0· "),
    icon: IconBook,
    tone: "amber",
  };
}

export function counsellorWords(name: string): NewsWords {
  return { title: t`Your counsellor is now ${name}`, icon: IconUser, tone: "violet" };
}
