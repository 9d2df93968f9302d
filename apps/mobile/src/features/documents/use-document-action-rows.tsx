import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { isFinal } from "@overseas/domain/applications/status";
import IconFileAlert from "@tabler/icons-react-native/IconFileAlert";
import IconFilePlus from "@tabler/icons-react-native/IconFilePlus";
import type { ReactElement } from "react";
import { useProfile } from "@/session/use-profile";
import { Icon } from "@/ui/icon";
import { Row } from "@/ui/row";
import { needsFixing } from "./checklist";
import { useChecklist } from "./use-checklist";

/** Rows for Home: each document to put right, then what an application under way still needs. */
export function useDocumentActionRows(): ReactElement[] {
  const { t } = useLingui();
  const { entries = [], applications = [] } = useChecklist(useProfile().id).data ?? {};

  const rows = entries.filter(needsFixing).map((entry) => {
    // "Bank statement" loses its capital in a sentence, and "TB test" does not.
    const paper = entry.label.replace(/^(?!English)\p{Lu}(?=\p{Ll}[^\p{Lu}]*$)/u, (first) =>
      first.toLowerCase(),
    );
    const reason = "document" in entry ? entry.document.reject_reason : undefined;
    return (
      <Row
        key={entry.key}
        leading={<Icon icon={IconFileAlert} size={24} color="red" />}
        title={t`Re-upload ${paper}`}
        subtitle={reason ?? t`The upload failed`}
        href="/documents"
      />
    );
  });

  const missing = entries.filter(({ state }) => state === "missing");
  const next = missing[0]?.label;
  const isUnderWay = applications.some(
    ({ status }) => !isFinal(status) && status !== "visa_granted",
  );
  if (!next || !isUnderWay) return rows;
  return [
    ...rows,
    <Row
      key="missing-documents"
      leading={<Icon icon={IconFilePlus} size={24} color="amber" />}
      title={plural(missing.length, { one: "Add one document", other: "Add # documents" })}
      subtitle={t`Next: ${next}`}
      href="/documents"
    />,
  ];
}
