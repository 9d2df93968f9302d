import { t } from "@lingui/core/macro";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import { choiceName, courseLine } from "@/features/applications/status-words";
import { type ComparedOffer, FACT_NAMES, factLabel } from "./offer-facts";

function offerAsText({ application, facts }: ComparedOffer): string {
  const { name, destination } = application.institute;
  const lines = FACT_NAMES.map((fact) => {
    const { value, note, tag } = facts[fact];
    // "In 4 days" would be untrue by the time that the message is read.
    const aside = fact === "reply" ? undefined : (tag ?? note);
    return aside ? `${factLabel(fact)}: ${value} (${aside})` : `${factLabel(fact)}: ${value}`;
  });
  const title = `${name}, ${DESTINATION_NAMES[destination]}`;
  return [title, courseLine(application), choiceName(application), ...lines]
    .filter(Boolean)
    .join("\n");
}

/** The comparison for a parent, who has no account. */
export function offersAsText(offers: readonly ComparedOffer[], smallPrint: string): string {
  return [t`My offers`, ...offers.map(offerAsText), smallPrint].join("\n\n");
}
