import { useLingui } from "@lingui/react/macro";
import IconCalendarDue from "@tabler/icons-react-native/IconCalendarDue";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconInbox from "@tabler/icons-react-native/IconInbox";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import type { ReactElement } from "react";
import { RoleTabs } from "@/ui/role-tabs";

export function StaffTabs(): ReactElement {
  const { t } = useLingui();
  return (
    <RoleTabs
      tabs={[
        { name: "(caseload)", label: t`Students`, icon: IconUsers, symbol: "person.2" },
        { name: "(due)", label: t`Due`, icon: IconCalendarDue, symbol: "checklist" },
        { name: "(inbox)", label: t`Inbox`, icon: IconInbox, symbol: "tray" },
        { name: "(events)", label: t`Events`, icon: IconCalendarEvent, symbol: "calendar" },
        { name: "(more)", label: t`More`, icon: IconDots, symbol: "ellipsis" },
      ]}
    />
  );
}
