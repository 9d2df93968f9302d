import { useLingui } from "@lingui/react/macro";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import type { ReactElement } from "react";
import { RoleTabs } from "@/ui/role-tabs";
import { useStudents } from "@/features/caseload/use-students";

export function StaffTabs(): ReactElement {
  const { t } = useLingui();
  const waiting = useStudents("all").data?.pages[0]?.counts.waiting;
  return (
    <RoleTabs
      tabs={[
        {
          name: "(students)",
          label: t`Students`,
          icon: IconUsers,
          symbol: "person.2",
          count: waiting,
        },
        { name: "(events)", label: t`Events`, icon: IconCalendarEvent, symbol: "calendar" },
        { name: "(more)", label: t`More`, icon: IconDots, symbol: "ellipsis" },
      ]}
    />
  );
}
