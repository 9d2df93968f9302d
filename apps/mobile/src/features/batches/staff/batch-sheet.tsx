import { useLingui } from "@lingui/react/macro";
import type { Batch } from "@overseas/domain/batches/batch";
import { cancelBatch, listAttendees } from "@overseas/domain/batches/endpoints";
import { type ReactElement, useState } from "react";
import { toast } from "sonner-native";
import { batchStart, modeName } from "../batch-words";
import { batchKeys } from "../use-batches";
import { CancelledTag } from "@/features/branch-events/cancelled-tag";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useEndpointQuery } from "@/session/use-endpoint-query";
import { QueryView } from "@/ui/query-view";
import { RowGroup } from "@/ui/row-group";
import { Sheet } from "@/ui/sheet";
import { Skeleton } from "@/ui/skeleton";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { AttendeeRow } from "@/features/branch-events/staff/attendee-row";
import { BatchFormSheet } from "./batch-form-sheet";
import { EventActions } from "@/features/branch-events/staff/event-actions";

/** Who has registered for a batch, with the ways to change it. */
export function BatchSheet({
  batch,
  onClose,
}: {
  batch: Batch;
  onClose: () => void;
}): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const [editing, setEditing] = useState(false);
  const params = { id: batch.id };
  const attendees = useEndpointQuery(
    batchKeys.attendees(batch.id),
    listAttendees,
    { params },
    { meta: { persist: false } },
  );
  const cancelling = useEndpointMutation(cancelBatch, {
    invalidates: ["batches"],
    onSuccess: () => toast.success(t`Batch cancelled`),
  });
  const cancelled = batch.status === "cancelled";

  return (
    <Sheet
      title={`${batch.exam} · ${modeName(batch.mode)}`}
      subtitle={`${batchStart(batch, now)} · ${batch.timing}`}
      onClose={onClose}
      footer={
        !cancelled && (
          <EventActions
            cancelLabel={t`Cancel batch`}
            warning={t`Students who registered will see it as cancelled. This cannot be undone.`}
            cancelling={cancelling}
            onCancel={() => cancelling.mutate({ params })}
            onEdit={() => setEditing(true)}
          />
        )
      }
    >
      {cancelled && <CancelledTag />}
      <QueryView query={attendees} skeleton={<Skeleton count={1} />}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>
              {items.map((attendee, place) => (
                <AttendeeRow key={place} attendee={attendee} />
              ))}
            </RowGroup>
          ) : (
            <Text>{cancelled ? t`Nobody had registered.` : t`Nobody has registered.`}</Text>
          )
        }
      </QueryView>
      {editing && <BatchFormSheet batch={batch} onClose={() => setEditing(false)} />}
    </Sheet>
  );
}
