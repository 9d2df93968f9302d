import { useLingui } from "@lingui/react/macro";
import { CANCEL_NOTICE_HOURS, openSlots } from "@overseas/domain/visits/booking-rules";
import { bookSlot } from "@overseas/domain/visits/endpoints";
import type { Slot, Visit } from "@overseas/domain/visits/visit";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import { type ReactElement, useState } from "react";
import { toast } from "sonner-native";
import { buzzSuccess } from "@/device/haptics";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { ChipGroup } from "@/ui/chip-group";
import { formatWeekday } from "@/ui/format-date";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { slotMoment, slotTime } from "./slot-words";

export function BookingSheet({
  visit,
  onClose,
}: {
  visit: Visit;
  onClose: () => void;
}): ReactElement {
  const { t } = useLingui();
  // Kept apart from the list, so that a slot taken meanwhile is refused in words instead of vanishing.
  const [chosen, setChosen] = useState<Slot>();
  const booking = useEndpointMutation(bookSlot, {
    invalidates: ["visits"],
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
  const open = openSlots(visit);
  const { branch_name } = visit;
  const time = chosen ? slotTime(chosen) : "";
  const minutes = (chosen ?? open[0])?.minutes;

  return (
    <Sheet
      title={visit.institute.name}
      subtitle={`${formatWeekday(visit.date)} · ${branch_name}`}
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
      <Text variant="caption" color="muted">
        {t`Times are local to ${branch_name}. You can cancel up to ${CANCEL_NOTICE_HOURS} hours before.`}
      </Text>
    </Sheet>
  );
}
