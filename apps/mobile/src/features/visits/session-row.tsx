import { useLingui } from "@lingui/react/macro";
import type { Session } from "@overseas/domain/visits/booking-rules";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconCalendarX from "@tabler/icons-react-native/IconCalendarX";
import type { ReactElement } from "react";
import { Row } from "@/ui/row";
import { slotMoment } from "./slot-words";

/** A booked session as Home shows it. */
export function SessionRow({ session: { visit, slot } }: { session: Session }): ReactElement {
  const { t } = useLingui();
  const when = slotMoment(slot);
  const cancelled = visit.status === "cancelled";
  return (
    <Row
      icon={cancelled ? IconCalendarX : IconCalendarEvent}
      tone={cancelled ? "red" : "violet"}
      title={visit.institute.name}
      subtitle={cancelled ? t`Cancelled · was ${when}` : t`One-on-one · ${when}`}
      href="/visits"
    />
  );
}
