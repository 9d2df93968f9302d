import { t } from "@lingui/core/macro";
import type { Outlook, Prospect } from "@overseas/domain/eligibility/prospects";
import { summariseReasons } from "@overseas/domain/eligibility/word-reason";
import { formatRupees } from "@overseas/domain/money/format-money";
import { describeIntake, describeSooner } from "@/features/destinations/wording";
import { levelLabel, outcomeLabel } from "@/features/eligibility/wording";
import { costLine, costSmallPrint, describeMoney, outcomeSmallPrint } from "./prospect-wording";

// Plain text, for a parent to read in a chat.

export function paragraphs(...blocks: (string | undefined)[][]): string {
  return blocks
    .map((lines) => lines.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}

export function budgetLine({ budget }: Outlook): string | undefined {
  if (budget === null) return undefined;
  const sum = formatRupees(budget);
  return t`Budget for the first year: ${sum}`;
}

export function answerLines(
  prospect: Prospect,
  { budget, today }: Outlook,
): (string | undefined)[] {
  const { assessment, intake, sooner } = prospect;
  const gettingIn = assessment
    ? [
        `${outcomeLabel(assessment.outcome)}. ${summariseReasons(assessment.reason_codes)}`,
        ...assessment.cautions.map(({ text }) => t`Caution: ${text}`),
      ]
    : [];
  return [
    ...gettingIn,
    describeMoney(prospect, budget),
    describeIntake(intake, today),
    describeSooner(sooner),
  ];
}

export function guideText(prospect: Prospect, outlook: Outlook): string {
  const { guide, cost, assessment } = prospect;
  const parts = cost.parts.map((part) => {
    const { label, local, rupees } = costLine(guide, outlook.level, part);
    return rupees ? t`${label}: ${local}, about ${rupees}` : `${label}: ${local}`;
  });
  const during = guide.work.during.value;
  const after = guide.work.after.value;
  return paragraphs(
    [`${guide.name}: ${levelLabel(outlook.level)}`, budgetLine(outlook)],
    answerLines(prospect, outlook),
    parts,
    [t`Work while studying: ${during}`, t`Work afterwards: ${after}`],
    [costSmallPrint(outlook), assessment && outcomeSmallPrint(), guide.official_links[0]?.url],
  );
}
