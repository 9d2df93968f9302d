import { useLingui } from "@lingui/react/macro";
import type { Outlook, Prospect } from "@overseas/domain/eligibility/prospects";
import { withRupees } from "@overseas/domain/money/with-rupees";
import type { ReactElement } from "react";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { BasisNote } from "./basis-note";
import { costLine } from "./prospect-wording";

interface CostPartsProps {
  prospect: Prospect;
  outlook: Outlook;
  /** Adds each sum in its own currency, with its date and what the guide says of it. */
  inFull?: boolean;
}

/** What a first year is made of, a line for each sum. */
export function CostParts({
  prospect: { guide, cost },
  outlook,
  inFull,
}: CostPartsProps): ReactElement {
  const { t } = useLingui();
  return (
    <Stack role="list" gap={inFull ? "md" : "xxs"}>
      {cost.parts.map((part) => {
        const { label, rupees, local, detail, basis } = costLine(guide, outlook.level, part);
        return (
          <Stack key={part.kind} role="listitem" gap="xxs">
            <Stack row wrap spread gap="xxs">
              <Text variant={inFull ? "strong" : "caption"}>{label}</Text>
              <Text variant={inFull ? "strong" : "caption"}>{rupees ?? t`Unknown`}</Text>
            </Stack>
            {inFull && (
              <Stack row wrap spread gap="xxs">
                <Text variant="caption">{local}</Text>
                {basis && <BasisNote basis={basis} />}
              </Stack>
            )}
            {inFull && detail ? (
              <Text variant="caption" color="muted">
                {withRupees(detail, outlook.rates)}
              </Text>
            ) : null}
          </Stack>
        );
      })}
    </Stack>
  );
}
