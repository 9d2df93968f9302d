import { useLingui } from "@lingui/react/macro";
import type { Document } from "@overseas/domain/documents/document";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import type { ReactElement } from "react";
import { Banner } from "@/ui/banner";
import { settlementName } from "./document-words";

export function RejectionNote({ document }: { document: Document }): ReactElement | null {
  const { t } = useLingui();
  const reason = document.reject_reason;
  if (!reason) return null;
  if (!document.settled_as)
    return <Banner tone="red" icon={IconAlertCircle} text={t`Rejected: ${reason}`} />;
  const outcome = settlementName(document.settled_as);
  return <Banner tone="neutral" text={t`${outcome}. It was rejected: ${reason}`} />;
}
