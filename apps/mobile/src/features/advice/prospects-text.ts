import { t } from "@lingui/core/macro";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import { rankProspects } from "@overseas/domain/eligibility/prospects";
import { summariseFacts } from "@/features/eligibility/wording";
import { answerLines, budgetLine, paragraphs } from "@/features/guides/guide-text";
import { costSmallPrint, outcomeSmallPrint } from "@/features/guides/prospect-wording";
import type { Answered } from "./prospects";

/** The whole screen as plain text, for a parent. */
export function prospectsText({ facts, guides, outlook }: Answered): string {
  return paragraphs(
    [t`Where can I go?`, summariseFacts(facts), budgetLine(outlook)],
    ...rankProspects(Object.values(guides), outlook).map((prospect) => [
      DESTINATION_NAMES[prospect.guide.destination],
      ...answerLines(prospect, outlook),
    ]),
    [costSmallPrint(outlook), outcomeSmallPrint()],
  );
}
