import { zodResolver } from "@hookform/resolvers/zod";
import { plural, t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { takeBackMove } from "@overseas/domain/applications/endpoints";
import { standingMoves, withdrawalWith } from "@overseas/domain/applications/history";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useClientId } from "@/session/use-client-id";
import { CheckRow } from "@/ui/check-row";
import { FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { Text } from "@/ui/text";
import { moveName, statusName } from "../status-words";
import { useApplicationChange } from "../use-application-change";
import { newEventTrace } from "../write-traces";
import type { ActionSheetProps } from "./action-sheet-props";

export function TakeBackSheet({
  application: { id, events, institute },
  all,
  onClose,
}: ActionSheetProps & { all: Application[] }): ReactElement | null {
  // Fixed on opening, so that a move made meanwhile is refused rather than undone in its place.
  const [move] = useState(() => standingMoves(events).at(-1));
  const [reopens, setReopens] = useState(true);
  const form = useForm({
    resolver: zodResolver(takeBackMove.body),
    defaultValues: { move_id: move?.id, reason: "" },
  });
  const takeBack = useApplicationChange(takeBackMove, newEventTrace);
  const idFor = useClientId();
  if (!move?.from_status) return null;

  const undone = moveName(move.from_status, move.to_status);
  const restored = statusName(move.from_status);
  const withdrawn = all.filter((other) => withdrawalWith(move, other));
  return (
    <FormSheet
      title={t`Take back the last move`}
      subtitle={institute.name}
      form={form}
      saveLabel={t`Go back to ${restored}`}
      onSave={(values) => {
        const reopen_ids = reopens ? withdrawn.map((other) => other.id) : [];
        const body = { ...values, reopen_ids, id: idFor(values) };
        return takeBack.mutateAsync({ params: { id }, body });
      }}
      onClose={onClose}
    >
      <Text color="muted">{t`${undone} stays on the timeline, marked as taken back.`}</Text>
      {move.to_status === "offer_received" && (
        <Text color="muted">{t`The offer's terms, dates and conditions go with it.`}</Text>
      )}
      {withdrawn.length > 0 && (
        <CheckRow
          title={plural(withdrawn.length, {
            one: "Reopen the one withdrawn with it",
            other: "Reopen the # withdrawn with it",
          })}
          subtitle={withdrawn.map((other) => other.institute.name).join(", ")}
          checked={reopens}
          onChange={setReopens}
        />
      )}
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
