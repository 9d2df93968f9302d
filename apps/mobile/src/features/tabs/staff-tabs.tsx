import { useLingui } from "@lingui/react/macro";
import IconCalendarDue from "@tabler/icons-react-native/IconCalendarDue";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconInbox from "@tabler/icons-react-native/IconInbox";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import type { ReactElement } from "react";
import { useDueCount } from "@/features/caseload/due/use-agenda";
import { useStudentsAhead } from "@/features/caseload/use-students";
import { ListFilterProvider } from "@/features/caseload/list-filter";
import { useGuides } from "@/features/destinations/use-guides";
import { useToAnswerCount } from "@/features/inbox/use-inbox";
import { useFailedAlert } from "@/features/messages/use-thread";
import { RoleTabs } from "@/ui/role-tabs";

export function StaffTabs(): ReactElement {
  const { t } = useLingui();
  const due = useDueCount();
  // So that a guide first opened offline is there.
  useGuides();
  useStudentsAhead();
  const toAnswer = useToAnswerCount();
  const unsent = useFailedAlert();
  return (
    <ListFilterProvider>
      <RoleTabs
        tabs={[
          { name: "(caseload)", label: t`Students`, icon: IconUsers, symbol: "person.2" },
          { name: "(due)", label: t`Due`, icon: IconCalendarDue, symbol: "checklist", count: due },
          {
            name: "(inbox)",
            label: t`Inbox`,
            icon: IconInbox,
            symbol: "tray",
            count: toAnswer,
            alert: unsent,
          },
          { name: "(events)", label: t`Events`, icon: IconCalendarEvent, symbol: "calendar" },
          { name: "(more)", label: t`More`, icon: IconDots, symbol: "ellipsis" },
        ]}
      />
    </ListFilterProvider>
  );
}
