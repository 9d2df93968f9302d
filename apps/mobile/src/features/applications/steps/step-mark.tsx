import type { Step } from "@overseas/domain/applications/step";
import IconCircle from "@tabler/icons-react-native/IconCircle";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconCircleMinus from "@tabler/icons-react-native/IconCircleMinus";
import IconHourglass from "@tabler/icons-react-native/IconHourglass";
import IconProgressCheck from "@tabler/icons-react-native/IconProgressCheck";
import type { ReactElement } from "react";
import { Icon, type IconSource } from "@/ui/icon";
import type { Colors } from "@/ui/tokens";

const MARKS: Record<Step["state"] | "quiet", { icon: IconSource; color: keyof Colors }> = {
  open: { icon: IconCircle, color: "outline" },
  claimed: { icon: IconProgressCheck, color: "blue" },
  done: { icon: IconCircleCheck, color: "green" },
  dropped: { icon: IconCircleMinus, color: "muted" },
  quiet: { icon: IconHourglass, color: "outline" },
};

export function StepMark({
  state,
  quiet,
}: {
  state: Step["state"];
  quiet?: boolean;
}): ReactElement {
  return <Icon {...MARKS[quiet ? "quiet" : state]} size={24} />;
}
