import { useLingui } from "@lingui/react/macro";
import type { Guide } from "@overseas/domain/destinations/guide";
import { TARGET_LEVELS, type TargetLevel } from "@overseas/domain/eligibility/target-level";
import IconCoins from "@tabler/icons-react-native/IconCoins";
import type { ReactElement } from "react";
import { shortLevelLabel } from "@/features/eligibility/wording";
import { sumAsFact } from "@/features/destinations/cost-wording";
import { Meter } from "@/ui/meter";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { BasisNote } from "./basis-note";
import { FactList } from "./fact-list";
import { GuideCard } from "./guide-card";
import { tuitionRange } from "@/features/destinations/wording";

interface CostsCardProps {
  guide: Guide;
  /** The student's level, which is drawn in colour. */
  wanted: TargetLevel | undefined;
}

export function CostsCard({ guide, wanted }: CostsCardProps): ReactElement {
  const { t } = useLingui();
  const { tuition, living_funds, facts } = guide.costs;
  const known = TARGET_LEVELS.flatMap((level) => tuition[level] ?? []);
  const dearest = Math.max(...known.map(({ per_year }) => per_year.high));
  const details = [...new Set(known.flatMap(({ detail }) => detail ?? []))];
  return (
    <GuideCard
      title={t`Costs`}
      subtitle={t`A year's tuition, and living funds`}
      icon={IconCoins}
      tone="amber"
    >
      {TARGET_LEVELS.map((level) => {
        const fees = tuition[level];
        return (
          <Stack key={level} gap="xxs">
            <Stack row wrap spread gap="xs">
              <Text>{shortLevelLabel(level)}</Text>
              <Text variant={fees ? "strong" : "body"} color={fees ? "ink" : "muted"}>
                {tuitionRange(guide, level)}
              </Text>
            </Stack>
            {fees && (
              <>
                <Meter
                  max={dearest}
                  from={fees.per_year.low}
                  to={fees.per_year.high}
                  tone={(wanted ?? level) === level ? "blue" : "neutral"}
                />
                <BasisNote basis={fees.basis} />
              </>
            )}
          </Stack>
        );
      })}
      {details.length > 0 && <Text variant="caption">{details.join(" ")}</Text>}
      <FactList
        facts={[
          ...[living_funds, guide.visa.fee, guide.visa.health_fee ?? []]
            .flat()
            .map((sum) => sumAsFact(sum, guide.destination)),
          ...facts,
        ]}
      />
    </GuideCard>
  );
}
