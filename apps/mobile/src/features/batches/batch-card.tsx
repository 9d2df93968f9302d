import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Batch } from "@overseas/domain/batches/batch";
import { enrol, withdraw } from "@overseas/domain/batches/endpoints";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { buzzSuccess } from "@/device/haptics";
import { CancelledTag } from "@/features/branch-events/cancelled-tag";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { confirm } from "@/ui/confirm";
import { Heading } from "@/ui/heading";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { batchStart, modeName } from "./batch-words";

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

function RegisterButton({ batch }: { batch: Batch }): ReactElement {
  const { t } = useLingui();
  const { id, exam } = batch;
  const full = batch.enrolled >= batch.capacity;
  const registering = useEndpointMutation(enrol, {
    invalidates: ["batches"],
    onSuccess() {
      buzzSuccess();
      toast.success(t`Registered for ${exam}. It is under My batches.`);
    },
    onError: ({ message }) => toast.error(message),
  });
  return (
    <Button
      compact
      variant="secondary"
      label={full ? t`Full` : t`Register interest`}
      disabled={full}
      // Stays busy after success, until the refetched list replaces the button.
      busy={registering.isPending || registering.isSuccess}
      onPress={() => registering.mutate({ params: { id } })}
    />
  );
}

function WithdrawButton({ batch: { id, exam, status } }: { batch: Batch }): ReactElement {
  const { t } = useLingui();
  const cancelled = status === "cancelled";
  const withdrawing = useEndpointMutation(withdraw, {
    invalidates: ["batches"],
    onError: ({ message }) => toast.error(message),
  });

  async function askThenWithdraw(): Promise<void> {
    const question = {
      title: t`Give up your ${exam} seat?`,
      confirmLabel: t`Give up seat`,
      cancelLabel: t`Keep it`,
      destructive: true,
    };
    if (cancelled || (await confirm(question))) withdrawing.mutate({ params: { id } });
  }

  return (
    <Button
      compact
      variant="secondary"
      label={cancelled ? t`Remove` : t`Withdraw`}
      busy={withdrawing.isPending}
      onPress={askThenWithdraw}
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
