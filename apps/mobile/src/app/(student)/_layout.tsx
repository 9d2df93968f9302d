import { useLingui } from "@lingui/react/macro";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconFiles from "@tabler/icons-react-native/IconFiles";
import IconHome from "@tabler/icons-react-native/IconHome";
import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement } from "react";
import { AppTabs } from "@/ui/app-tabs";

export default function StudentLayout(): ReactElement {
  const { t } = useLingui();
  return (
    <AppTabs
      tabs={[
        { name: "(home)", label: t`Home`, icon: IconHome, symbol: "house" },
        {
          name: "(applications)",
          label: t`Applications`,
          icon: IconRoute,
          symbol: "graduationcap",
        },
        { name: "(documents)", label: t`Documents`, icon: IconFiles, symbol: "doc.on.doc" },
        { name: "(messages)", label: t`Messages`, icon: IconMessageCircle, symbol: "message" },
        { name: "(more)", label: t`More`, icon: IconDots, symbol: "ellipsis" },
      ]}
    />
  );
}
