import { useLingui } from "@lingui/react/macro";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import type { ReactElement } from "react";
import { AppTabs } from "@/ui/app-tabs";

export default function StaffLayout(): ReactElement {
  const { t } = useLingui();
  return (
    <AppTabs
      tabs={[
        { name: "(students)", label: t`Students`, icon: IconUsers, symbol: "person.2" },
        { name: "(events)", label: t`Events`, icon: IconCalendarEvent, symbol: "calendar" },
        { name: "(more)", label: t`More`, icon: IconDots, symbol: "ellipsis" },
      ]}
    />
  );
}
