import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { isFinal } from "@overseas/domain/applications/status";
import IconFileAlert from "@tabler/icons-react-native/IconFileAlert";
import IconFilePlus from "@tabler/icons-react-native/IconFilePlus";
import type { ReactElement } from "react";
import { useProfile } from "@/session/use-profile";
import { Row } from "@/ui/row";
import { type Entry, needsFixing } from "./checklist";
import { useChecklist } from "./use-checklist";

/** Rows for Home: each document to put right, then what an application under way still needs. */
export function useDocumentActionRows(): ReactElement[] {
  const { t } = useLingui();
  const { entries = [], applications = [] } = useChecklist(useProfile().id).data ?? {};

  function trouble(entry: Entry): string {
    const reason = "document" in entry ? entry.document.reject_reason : undefined;
    return reason ? t`Rejected: ${reason}` : t`The upload failed`;
  }
  const rows = entries
    .filter(needsFixing)
    .map((entry) => (
      <Row
        key={entry.key}
        icon={IconFileAlert}
        tone="red"
        title={entry.label}
        subtitle={trouble(entry)}
        href="/documents"
      />
    ));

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
      icon={IconFilePlus}
      tone="amber"
      title={plural(missing.length, { one: "One document to add", other: "# documents to add" })}
      subtitle={t`Next: ${next}`}
      href="/documents"
    />,
  ];
}
