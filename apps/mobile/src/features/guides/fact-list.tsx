import type { Fact } from "@overseas/domain/destinations/guide";
import { Fragment, type ReactElement } from "react";
import { Divider } from "@/ui/divider";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { BasisNote } from "./basis-note";

/** Dated figures, each under a hairline. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement[] {
  return facts.map(({ label, value, detail, basis }) => (
    <Fragment key={label + value}>
      <Divider />
      <Stack gap="xxs">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="strong">{value}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        <BasisNote basis={basis} />
      </Stack>
    </Fragment>
  ));
}
