import { t } from "@lingui/core/macro";
import type { DocumentCategory, Settlement } from "@overseas/domain/documents/document";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconHourglass from "@tabler/icons-react-native/IconHourglass";
import IconUpload from "@tabler/icons-react-native/IconUpload";
import IconX from "@tabler/icons-react-native/IconX";
import type { IconSource } from "@/ui/icon";
import type { Tone } from "@/ui/tokens";
import { countIn, type Entry, type HeldEntry, isRenewal, type Want } from "./checklist";

export function categoryName(category: DocumentCategory): string {
  return { academic: t`Academic`, identity: t`Identity`, visa: t`Visa` }[category];
}

export function settlementName(settlement: Settlement): string {
  return { completed: t`The rest has arrived`, not_needed: t`No longer needed` }[settlement];
}

interface StateTag {
  label: string;
  tone: Tone;
  icon: IconSource;
}

export function stateTag(state: Exclude<Entry["state"], Want>): StateTag {
  const tags: Record<typeof state, StateTag> = {
    queued: { label: t`Queued`, tone: "neutral", icon: IconClock },
    sending: { label: t`Uploading`, tone: "blue", icon: IconUpload },
    failed: { label: t`Not uploaded`, tone: "red", icon: IconAlertCircle },
    pending: { label: t`Pending`, tone: "amber", icon: IconHourglass },
    verified: { label: t`Verified`, tone: "green", icon: IconCheck },
    rejected: { label: t`Rejected`, tone: "red", icon: IconX },
    settled: { label: t`Settled`, tone: "neutral", icon: IconCheck },
    retracted: { label: t`Retracted`, tone: "neutral", icon: IconArrowBackUp },
  };
  return tags[state];
}

/** What a pending file follows, for whoever reviews it. */
export function backgroundOf(
  { document, paper, label }: HeldEntry,
  entries: readonly Entry[],
): string | undefined {
  const previous = paper.versions.find(({ id }) => id === document.replaces_id);
  if (previous) {
    const reason = previous.reject_reason;
    return reason ? t`Replaces one that was rejected: ${reason}` : t`Replaces a verified one.`;
  }
  const rejected = entries.find((other) => other.state === "rejected" && other.label === label);
  const reason = rejected && "document" in rejected && rejected.document.reject_reason;
  return reason
    ? t`Another file of this paper is rejected (${reason}). If this one completes it, settle that rejection.`
    : undefined;
}

/** "4 verified · 1 rejected · 2 to add" */
export function checklistSummary(entries: readonly Entry[]): string {
  const verified = countIn(entries, "verified");
  const pending = countIn(entries, "pending");
  const rejected = countIn(entries, "rejected");
  const unsent = countIn(entries, "queued", "sending", "failed");
  const missing = countIn(entries, "missing");
  return [
    verified > 0 && t`${verified} verified`,
    pending > 0 && t`${pending} pending`,
    rejected > 0 && t`${rejected} rejected`,
    unsent > 0 && t`${unsent} to upload`,
    missing > 0 && t`${missing} to add`,
  ]
    .filter((part) => part !== false)
    .map((part) => part.replaceAll(" ", "\u00A0"))
    .join("\u00A0· ");
}

/** "4 of 13 verified", once there is a first. */
export function checklistProgress(entries: readonly Entry[]): string {
  const verified = countIn(entries, "verified");
  const total = countIn(
    entries.filter((entry) => !isRenewal(entry)),
    "verified",
    "pending",
    "rejected",
    "queued",
    "sending",
    "missing",
  );
  return verified > 0 ? t`${verified} of ${total} verified` : checklistSummary(entries);
}
