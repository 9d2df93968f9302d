import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import IconFiles from "@tabler/icons-react-native/IconFiles";
import type { ReactElement } from "react";
import { Row } from "@/ui/row";
import { needsFixing } from "./checklist";
import { checklistSummary } from "./document-words";
import { useChecklist } from "./use-checklist";

/** Leads from an application to the checklist narrowed to it. */
export function RelatedDocumentsRow({ application }: { application: Application }): ReactElement {
  const { t } = useLingui();
  const entries = useChecklist(application.student_id, application.id).data?.entries;
  return (
    <Row
      icon={IconFiles}
      tone={entries?.some(needsFixing) ? "red" : "green"}
      title={t`Related documents`}
      subtitle={entries && checklistSummary(entries)}
      href={`/documents?application_id=${application.id}`}
    />
  );
}
