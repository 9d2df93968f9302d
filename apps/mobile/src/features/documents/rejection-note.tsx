import { useLingui } from "@lingui/react/macro";
import type { Document } from "@overseas/domain/documents/document";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import type { ReactElement } from "react";
import { Banner } from "@/ui/banner";

export function RejectionNote({ document }: { document: Document }): ReactElement | null {
  const { t } = useLingui();
  const reason = document.reject_reason;
  return reason ? <Banner tone="red" icon={IconAlertCircle} text={t`Rejected: ${reason}`} /> : null;
}
