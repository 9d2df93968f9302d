import type { Fact } from "@overseas/domain/destinations/guide";
import { withRupees } from "@overseas/domain/money/with-rupees";
import { Fragment, type ReactElement } from "react";
import { useGuidesAndRates } from "@/features/destinations/use-guides";
import { Divider } from "@/ui/divider";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { BasisNote } from "./basis-note";

/** Dated figures, each under a hairline. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement[] {
  const rates = useGuidesAndRates().data?.rates;
  const priced = (text: string): string => (rates ? withRupees(text, rates) : text);
  return facts.map(({ label, value, detail, basis }) => (
    <Fragment key={label + value}>
      <Divider />
      <Stack gap="xxs">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="strong">{priced(value)}</Text>
        {detail ? <Text variant="caption">{priced(detail)}</Text> : null}
        <BasisNote basis={basis} />
      </Stack>
    </Fragment>
  ));
}
