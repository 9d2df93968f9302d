import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconFiles from "@tabler/icons-react-native/IconFiles";
import IconHome from "@tabler/icons-react-native/IconHome";
import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement } from "react";
import { hasNews } from "@/features/applications/has-news";
import { useTimelinesAhead } from "@/features/applications/timeline/use-whole-timeline";
import { useApplications } from "@/features/applications/use-applications";
import { useDocumentsBadge } from "@/features/documents/use-checklist";
import { useEligibility } from "@/features/eligibility/use-eligibility";
import { useFailedAlert, useUnreadMessages } from "@/features/messages/use-thread";
import { useShortlist } from "@/features/shortlist/use-shortlist";
import { useProfile } from "@/session/use-profile";
import { RoleTabs } from "@/ui/role-tabs";

export function StudentTabs(): ReactElement {
  const { t } = useLingui();
  const { id } = useProfile();
  const applications = useApplications(id).data;
  const news = applications?.filter(hasNews).length;
  const toFix = useDocumentsBadge();
  const unread = useUnreadMessages();
  const unsent = useFailedAlert();
  // Loaded here, so that their screens open offline even if they were never visited.
  useEligibility();
  useShortlist(id);
  useTimelinesAhead(applications);
  return (
    <RoleTabs
      tabs={[
        { name: "(home)", label: t`Home`, icon: IconHome, symbol: "house" },
        {
          name: "(applications)",
          label: t`Applications`,
          icon: IconRoute,
          symbol: "graduationcap",
          count: news,
        },
        {
          name: "(documents)",
          label: t`Documents`,
          icon: IconFiles,
          symbol: "doc.on.doc",
          count: toFix,
        },
        {
          name: "(messages)",
          label: t`Messages`,
          icon: IconMessageCircle,
          symbol: "message",
          count: unread,
          alert: unsent,
        },
        { name: "(more)", label: t`More`, icon: IconDots, symbol: "ellipsis" },
      ]}
    />
  );
}
