import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import type { ReactElement } from "react";
import { Card } from "@/ui/card";
import { Tag } from "@/ui/tag";
import { useNow } from "@/ui/use-now";
import { ApplicationSummary } from "./application-summary";
import { applicationTone, hasNews } from "./urgency";

export function ApplicationCard({ application }: { application: Application }): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  return (
    <Card
      href={`/applications/${application.id}`}
      tone={applicationTone(application, "student", now)}
    >
      <ApplicationSummary
        application={application}
        tag={hasNews(application) && <Tag tone="blue" label={t`New`} />}
      />
    </Card>
  );
}
