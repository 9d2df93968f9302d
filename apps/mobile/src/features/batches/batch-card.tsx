import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Batch } from "@overseas/domain/batches/batch";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactElement } from "react";
import { CancelledTag } from "@/features/branch-events/cancelled-tag";
import { Card } from "@/ui/card";
import { Heading } from "@/ui/heading";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { batchStart, modeName } from "./batch-words";
import { RegisterButton, WithdrawButton } from "./seat-buttons";

/** From this many seats down, the count turns amber. */
const FEW_SEATS = 3;

function SeatsTag({ batch }: { batch: Batch }): ReactElement {
  const { t } = useLingui();
  const left = batch.capacity - batch.enrolled;
  if (batch.status === "cancelled") return <CancelledTag />;
  if (batch.registered) return <Tag tone="violet" icon={IconCheck} label={t`Registered`} />;
  if (left === 0) return <Tag label={t`No seats left`} />;
  return (
    <Tag
      tone={left <= FEW_SEATS ? "amber" : "green"}
      label={plural(left, { one: "# seat left", other: "# seats left" })}
    />
  );
}

export function BatchCard({ batch, now }: { batch: Batch; now: Date }): ReactElement {
  const { exam, timing, registered } = batch;
  const start = batchStart(batch, now);
  const tone = batch.status === "cancelled" ? "red" : "violet";
  return (
    <Card tone={registered ? tone : undefined} aria-label={`${exam}, ${start}, ${timing}`}>
      <Stack gap="xxs">
        <Stack row spread wrap gap="xs">
          <Heading level={3}>{exam}</Heading>
          <SeatsTag batch={batch} />
        </Stack>
        <Text variant="strong">{start}</Text>
        <Text variant="caption" color="muted">
          {timing}
        </Text>
        <Text
          variant="caption"
          color="muted"
        >{`${modeName(batch.mode)} · ${batch.branch_name}`}</Text>
      </Stack>
      {registered ? <WithdrawButton batch={batch} /> : <RegisterButton batch={batch} />}
    </Card>
  );
}
