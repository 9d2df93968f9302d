import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { takeBackMove } from "@overseas/domain/applications/endpoints";
import { standingMoves } from "@overseas/domain/applications/history";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { Text } from "@/ui/text";
import { moveName, statusName } from "../status-words";
import { useApplicationChange } from "../use-application-change";
import { newEventTrace } from "../write-traces";
import { useClientId } from "@/session/use-client-id";
import type { ActionSheetProps } from "./action-sheet-props";

export function TakeBackSheet({
  application: { id, events },
  onClose,
}: ActionSheetProps): ReactElement | null {
  const { t } = useLingui();
  // Fixed on opening, so that a move made meanwhile is refused rather than undone in its place.
  const [move] = useState(() => standingMoves(events).at(-1));
  const form = useForm({
    resolver: zodResolver(takeBackMove.body),
    defaultValues: { move_id: move?.id, reason: "" },
  });
  const takeBack = useApplicationChange(takeBackMove, newEventTrace);
  const idFor = useClientId();
  if (!move?.from_status) return null;

  const [undone, restored] = [
    moveName(move.from_status, move.to_status),
    statusName(move.from_status),
  ];
  return (
    <FormSheet
      title={t`Take back the last move`}
      form={form}
      saveLabel={t`Go back to ${restored}`}
      onSave={(values) =>
        takeBack.mutateAsync({ params: { id }, body: { ...values, id: idFor(values) } })
      }
      onClose={onClose}
    >
      <Text color="muted">{t`${undone} stays on the timeline, marked as taken back.`}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t`Reason`}
        hint={t`The student sees it.`}
        multiline
      />
    </FormSheet>
  );
}
