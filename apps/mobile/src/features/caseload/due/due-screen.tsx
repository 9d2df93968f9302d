import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Screen } from "@/ui/screen";

export function DueScreen(): ReactElement {
  const { t } = useLingui();
  return <Screen title={t`Due`} />;
}
