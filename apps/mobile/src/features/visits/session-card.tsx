import { useLingui } from "@lingui/react/macro";
import {
  CANCEL_NOTICE_HOURS,
  canStillCancel,
  type Session,
} from "@overseas/domain/visits/booking-rules";
import { cancelBooking } from "@overseas/domain/visits/endpoints";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { CancelledTag } from "@/features/branch-events/cancelled-tag";
import { toastUnlessGone } from "@/features/branch-events/toast-unless-gone";
import { CallBranchButton } from "@/features/branches/call-branch-button";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { confirm } from "@/ui/confirm";
import { Flag } from "@/ui/flag";
import { Heading } from "@/ui/heading";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useIsCramped } from "@/ui/use-is-cramped";
import { slotMoment } from "./slot-words";

interface SessionCardProps {
  session: Session;
  now: Date;
}

export function SessionCard({ session: { visit, slot }, now }: SessionCardProps): ReactElement {
  const { t } = useLingui();
  const beside = !useIsCramped();
  const cancelling = useEndpointMutation(cancelBooking, {
    invalidates: ["sessions", "visits"],
    onSuccess: () => toast.success(t`Session cancelled`),
    onError: toastUnlessGone,
  });
  const { institute, branch_name } = visit;
  const { name } = institute;
  const { minutes } = slot;
  const when = slotMoment(slot);
  const cancelled = visit.status === "cancelled";
  const cancellable = canStillCancel(slot, now);

  async function askThenCancel(): Promise<void> {
    const agreed = await confirm({
      title: t`Cancel this session?`,
      message: t`Your slot with ${name} on ${when} will be offered to others.`,
      confirmLabel: t`Cancel session`,
      cancelLabel: t`Keep it`,
      destructive: true,
    });
    if (agreed) cancelling.mutate({ params: { id: slot.id } });
  }

  return (
    <Card tone={cancelled ? "red" : "violet"} aria-label={t`Session with ${name}`}>
      <Stack row={beside}>
        <Flag destination={institute.destination} />
        <Stack fill={beside} gap="xxs">
          <Heading level={3}>{name}</Heading>
          <Text variant="strong">{when}</Text>
          <Text variant="caption" color="muted">{t`${minutes} min · at ${branch_name}`}</Text>
        </Stack>
      </Stack>
      {cancelled && (
        <>
          <CancelledTag />
          <Text
            variant="caption"
            color="muted"
          >{t`The branch called this visit off. You can book another below.`}</Text>
        </>
      )}
      {cancellable && (
        <Button
          compact
          variant="secondary"
          label={t`Cancel session`}
          busy={cancelling.isPending || cancelling.isSuccess}
          onPress={askThenCancel}
        />
      )}
      {!cancelled && !cancellable && (
        <>
          <Text variant="caption" color="muted">
            {t`This booking is final: cancelling closes ${CANCEL_NOTICE_HOURS} hours before the start. Call the branch if you cannot come.`}
          </Text>
          <CallBranchButton name={branch_name} phone={visit.branch_phone} />
        </>
      )}
    </Card>
  );
}
