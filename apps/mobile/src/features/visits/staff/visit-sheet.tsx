import { useLingui } from "@lingui/react/macro";
import { cancelVisit } from "@overseas/domain/visits/endpoints";
import type { Visit } from "@overseas/domain/visits/visit";
import { type ReactElement, useState } from "react";
import { toast } from "sonner-native";
import { slotTime } from "../slot-words";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { formatWeekday } from "@/ui/format-date";
import { RowGroup } from "@/ui/row-group";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { AttendeeRow } from "@/features/branch-events/staff/attendee-row";
import { EventActions } from "@/features/branch-events/staff/event-actions";
import { VisitFormSheet } from "./visit-form-sheet";

/** Who has booked a visit, with the ways to change it. */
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
    onSuccess() {
      toast.success(t`Visit cancelled`);
      onClose();
    },
  });
  const free = visit.slots
    .filter(({ taken }) => !taken)
    .map(slotTime)
    .join(", ");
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
        <EventActions
          cancelLabel={t`Cancel visit`}
          warning={t`Every slot is freed, and the students who booked are told. This cannot be undone.`}
          cancelling={cancelling}
          onCancel={() => cancelling.mutate({ params: { id: visit.id } })}
          onEdit={() => setEditing(true)}
        />
      }
    >
      {rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <Text>{t`Nobody has booked yet.`}</Text>}
      {free ? <Text variant="caption" color="muted">{t`Free: ${free}`}</Text> : null}
      {editing && <VisitFormSheet visit={visit} onClose={() => setEditing(false)} />}
    </Sheet>
  );
}
