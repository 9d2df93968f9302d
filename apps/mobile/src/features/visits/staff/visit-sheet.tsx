import { useLingui } from "@lingui/react/macro";
import { openSlots } from "@overseas/domain/visits/booking-rules";
import { cancelVisit } from "@overseas/domain/visits/endpoints";
import type { Visit } from "@overseas/domain/visits/visit";
import { type ReactElement, useState } from "react";
import { toast } from "sonner-native";
import { slotTime } from "../slot-words";
import { CancelledTag } from "@/features/branch-events/cancelled-tag";
import { useServerNow } from "@/session/server-clock";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { formatWeekday } from "@/ui/format-date";
import { RowGroup } from "@/ui/row-group";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { AttendeeRow } from "@/features/branch-events/staff/attendee-row";
import { EventActions } from "@/features/branch-events/staff/event-actions";
import { VisitFormSheet } from "./visit-form-sheet";

/** Who has booked a visit, with the ways to change it. Once it is cancelled they stay, to be rung. */
export function VisitSheet({
  visit,
  onClose,
}: {
  visit: Visit;
  onClose: () => void;
}): ReactElement {
  const { t } = useLingui();
  const [editing, setEditing] = useState(false);
  const cancelling = useEndpointMutation(cancelVisit, {
    invalidates: ["visits"],
    onSuccess: () => toast.success(t`Visit cancelled`),
  });
  const cancelled = visit.status === "cancelled";
  const free = openSlots(visit, useServerNow()).map(slotTime).join(", ");
  const nobody = cancelled ? t`Nobody had booked.` : t`Nobody has booked yet.`;
  const rows = visit.slots.flatMap((slot) =>
    slot.attendee
      ? [<AttendeeRow key={slot.id} attendee={slot.attendee} time={slotTime(slot)} />]
      : [],
  );

  return (
    <Sheet
      title={visit.institute.name}
      subtitle={formatWeekday(visit.date)}
      onClose={onClose}
      footer={
        !cancelled && (
          <EventActions
            cancelLabel={t`Cancel visit`}
            warning={t`Every slot is freed, and the students who booked are told. This cannot be undone.`}
            cancelling={cancelling}
            onCancel={() => cancelling.mutate({ params: { id: visit.id } })}
            onEdit={() => setEditing(true)}
          />
        )
      }
    >
      {cancelled && <CancelledTag />}
      {rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <Text>{nobody}</Text>}
      {free ? <Text variant="caption" color="muted">{t`Free: ${free}`}</Text> : null}
      {editing && <VisitFormSheet visit={visit} onClose={() => setEditing(false)} />}
    </Sheet>
  );
}
