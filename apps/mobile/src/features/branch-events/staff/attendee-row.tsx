import { useLingui } from "@lingui/react/macro";
import type { Attendee } from "@overseas/domain/branches/branch-event";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import type { ReactElement } from "react";
import { formatPhone } from "@/ui/format-phone";
import { IconButton } from "@/ui/icon-button";
import { dial } from "@/ui/open-link";
import { Row } from "@/ui/row";

/** `time` is the slot that they hold, for a visit. */
export function AttendeeRow({
  attendee,
  time,
}: {
  attendee: Attendee;
  time?: string;
}): ReactElement {
  const { t } = useLingui();
  const { phone } = attendee;
  const name = attendee.full_name ?? t`New student`;
  return (
    <Row
      title={time ? `${time} · ${name}` : name}
      subtitle={phone ? formatPhone(phone) : undefined}
      trailing={
        phone ? (
          <IconButton icon={IconPhone} label={t`Call ${name}`} onPress={() => dial(phone)} />
        ) : null
      }
    />
  );
}
