import { useLingui } from "@lingui/react/macro";
import type { Batch } from "@overseas/domain/batches/batch";
import { enrol, withdraw } from "@overseas/domain/batches/endpoints";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { buzzSuccess } from "@/device/haptics";
import { toastUnlessGone } from "@/features/branch-events/toast-unless-gone";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";

export function RegisterButton({ batch }: { batch: Batch }): ReactElement {
  const { t } = useLingui();
  const { id, exam } = batch;
  const full = batch.enrolled >= batch.capacity;

  function sayRegistered(): void {
    buzzSuccess();
    // With an id, a repeat takes the place of the first.
    toast.success(t`Registered for ${exam}. It is under My batches.`, { id });
  }

  const registering = useEndpointMutation(enrol, {
    invalidates: ["batches"],
    onSuccess: sayRegistered,
    onError({ code, message }) {
      if (code === "already_registered") sayRegistered();
      else toast.error(message);
    },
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

export function WithdrawButton({ batch: { id, exam, status } }: { batch: Batch }): ReactElement {
  const { t } = useLingui();
  const cancelled = status === "cancelled";
  const withdrawing = useEndpointMutation(withdraw, {
    invalidates: ["batches"],
    onError: toastUnlessGone,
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
      busy={withdrawing.isPending || withdrawing.isSuccess}
      onPress={askThenWithdraw}
    />
  );
}
