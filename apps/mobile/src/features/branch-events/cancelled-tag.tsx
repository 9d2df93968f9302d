import { useLingui } from "@lingui/react/macro";
import IconCircleX from "@tabler/icons-react-native/IconCircleX";
import type { ReactElement } from "react";
import { Tag } from "@/ui/tag";

export function CancelledTag(): ReactElement {
  const { t } = useLingui();
  return <Tag tone="red" icon={IconCircleX} label={t`Cancelled`} />;
}
