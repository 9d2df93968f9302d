import { useLingui } from "@lingui/react/macro";
import { firstYearCost } from "@overseas/domain/destinations/first-year-cost";
import type { Outlook, Prospect } from "@overseas/domain/eligibility/prospects";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import IconCoins from "@tabler/icons-react-native/IconCoins";
import IconSchool from "@tabler/icons-react-native/IconSchool";
import type { ReactElement } from "react";
import { describeCost, describeExtras, describeRates } from "@/features/destinations/cost-wording";
import { levelLabel } from "@/features/eligibility/wording";
import { Divider } from "@/ui/divider";
import { Meter } from "@/ui/meter";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { BasisNote } from "./basis-note";
import { CostParts } from "./cost-parts";
import { FactList } from "./fact-list";
import { GuideCard } from "./guide-card";
import { costLine } from "./prospect-wording";
import { Scale, scaleEnd } from "./scale";

interface CostsProps {
  prospect: Prospect;
  outlook: Outlook;
}

export function CostsCard({ prospect, outlook }: CostsProps): ReactElement {
  const { t } = useLingui();
  return (
    <GuideCard title={t`Costs`} subtitle={levelLabel(outlook.level)} icon={IconCoins} tone="amber">
      <CostParts inFull prospect={prospect} outlook={outlook} />
      <Divider />
      <Stack gap="xxs">
        <Stack row wrap spread gap="xxs">
          <Text variant="strong">{t`First year, about`}</Text>
          <Text variant="subheading">{describeCost(prospect.cost)}</Text>
        </Stack>
        <Text variant="caption" color="muted">
          {`${describeExtras()} ${describeRates(outlook.rates, outlook.today)}`}
        </Text>
      </Stack>
      <FactList facts={prospect.guide.costs.facts} />
    </GuideCard>
  );
}

export function TuitionCard({ prospect: { guide }, outlook }: CostsProps): ReactElement {
  const { t } = useLingui();
  const fees = TARGET_LEVELS.flatMap((level) =>
    firstYearCost(guide, outlook.rates, { level })
      .parts.filter(({ kind }) => kind === "tuition")
      .map((part) => ({ level, range: part.rupees, ...costLine(guide, level, part) })),
  );
  const highs = fees.flatMap(({ range }) => range?.high ?? []);
  const max = scaleEnd(highs);
  return (
    <GuideCard
      title={t`Tuition by level`}
      subtitle={t`For one year`}
      icon={IconSchool}
      tone="amber"
    >
      {highs.length > 0 && <Scale max={max} />}
      {fees.map(({ level, range, rupees, local, basis }) => (
        <Stack key={level} gap="xxs">
          <Stack row wrap spread gap="xxs">
            <Text variant="strong">{levelLabel(level)}</Text>
            <Text variant="strong">{rupees ?? t`Unknown`}</Text>
          </Stack>
          {range && (
            <Meter
              max={max}
              from={range.low}
              to={range.high}
              tone={level === outlook.level ? "blue" : "neutral"}
            />
          )}
          <Stack row wrap spread gap="xxs">
            <Text variant="caption">{local}</Text>
            {basis && <BasisNote basis={basis} />}
          </Stack>
        </Stack>
      ))}
    </GuideCard>
  );
}
