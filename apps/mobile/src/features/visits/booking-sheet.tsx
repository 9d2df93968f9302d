import { useLingui } from "@lingui/react/macro";
import { CANCEL_NOTICE_HOURS, canCancel, openSlots } from "@overseas/domain/visits/booking-rules";
import { bookSlot } from "@overseas/domain/visits/endpoints";
import type { Slot, Visit } from "@overseas/domain/visits/visit";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import { type ReactElement, useState } from "react";
import { toast } from "sonner-native";
import { buzzSuccess } from "@/device/haptics";
import { CancelledTag } from "@/features/branch-events/cancelled-tag";
import { useApi } from "@/session/use-api";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { ChipGroup } from "@/ui/chip-group";
import { formatWeekday } from "@/ui/format-date";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { slotMoment, slotTime } from "./slot-words";
import { loadMyVisits } from "./use-visits";

interface CancellingTermsProps {
  /** The chosen slot, or else the soonest. */
  slot: Slot;
  isChosen: boolean;
  now: Date;
}

function CancellingTerms({ slot, isChosen, now }: CancellingTermsProps): ReactElement {
  const { t } = useLingui();
  if (canCancel(slot.starts_at, now)) {
    return (
      <Text variant="caption" color="muted">
        {t`You can cancel up to ${CANCEL_NOTICE_HOURS} hours before your session starts.`}
      </Text>
    );
  }
  return (
    <Text variant="captionStrong" color="amber">
      {isChosen
        ? t`This booking is final, because it starts within ${CANCEL_NOTICE_HOURS} hours.`
        : t`A booking is final if it starts within the next ${CANCEL_NOTICE_HOURS} hours.`}
    </Text>
  );
}

interface BookingSheetProps {
  visit: Visit;
  now: Date;
  onClose: () => void;
}

export function BookingSheet({ visit, now, onClose }: BookingSheetProps): ReactElement {
  const { t } = useLingui();
  const api = useApi();
  // Kept apart from the list, so that a slot taken meanwhile is refused in words instead of vanishing.
  const [chosen, setChosen] = useState<Slot>();
  const booking = useEndpointMutation(bookSlot, {
    invalidates: ["sessions", "visits"],
    async findOutcome({ params }) {
      const own = (await loadMyVisits(api)).flatMap(({ slots }) => slots);
      return own.find(({ id, taken }) => id === params.id && taken);
    },
    onSuccess(slot) {
      const when = slotMoment(slot);
      buzzSuccess();
      toast.success(t`Booked for ${when}`);
      onClose();
    },
    onError(error) {
      if (!error.isTransient) setChosen(undefined);
    },
  });
  const open = openSlots(visit, now);
  const { branch_name } = visit;
  const time = chosen ? slotTime(chosen) : "";
  const offered = chosen ?? open[0];
  const minutes = offered?.minutes;
  const heading = {
    title: visit.institute.name,
    subtitle: `${formatWeekday(visit.date)} · ${branch_name}`,
  };

  if (visit.status === "cancelled") {
    return (
      <Sheet {...heading} onClose={onClose}>
        <CancelledTag />
        <Text>{t`The branch called this visit off.`}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      {...heading}
      onClose={onClose}
      footer={
        <>
          {booking.error && (
            <Banner tone="red" icon={IconAlertCircle} text={booking.error.message} />
          )}
          <Button
            label={chosen ? t`Book ${time}` : t`Book`}
            disabled={!chosen}
            busy={booking.isPending}
            onPress={() => chosen && booking.mutate({ params: { id: chosen.id } })}
          />
        </>
      }
    >
      <Text>
        {minutes === undefined
          ? t`No slots are left at this visit.`
          : t`Choose ${minutes} minutes with the university's representative.`}
      </Text>
      <ChipGroup
        wrap
        label={t`Free slots`}
        options={open.map((slot) => ({ value: slot.id, label: slotTime(slot) }))}
        value={chosen?.id}
        onChange={(id) => {
          booking.reset();
          setChosen(open.find((slot) => slot.id === id));
        }}
      />
      <Text variant="caption" color="muted">{t`Times are local to ${branch_name}.`}</Text>
      {offered && <CancellingTerms slot={offered} isChosen={offered === chosen} now={now} />}
    </Sheet>
  );
}
