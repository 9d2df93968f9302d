import { plural } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { isFinal } from "@overseas/domain/applications/status";
import { inOrderStarted } from "../in-order-started";

/** The open applications that have an offer, accepted or not. */
export function heldOffers(applications: readonly Application[]): Application[] {
  return inOrderStarted(applications).filter(({ offer, status }) => offer && !isFinal(status));
}

/** "2 offers · 3 awaiting · 1 draft". Empty once all are closed. */
export function seasonTally(applications: readonly Application[]): string {
  const offers = heldOffers(applications).length;
  const awaiting = applications.filter(({ status }) => status === "submitted").length;
  const drafts = applications.filter(({ status }) => status === "draft").length;
  return [
    offers && plural(offers, { one: "#\u00A0offer", other: "#\u00A0offers" }),
    awaiting && plural(awaiting, { other: "#\u00A0awaiting" }),
    drafts && plural(drafts, { one: "#\u00A0draft", other: "#\u00A0drafts" }),
  ]
    .filter(Boolean)
    .join(" · ");
}
