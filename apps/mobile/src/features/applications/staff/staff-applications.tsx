import { useLingui } from "@lingui/react/macro";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import { type ReactElement, useState } from "react";
import { useIsOnline } from "@/ui/use-is-online";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { useNow } from "@/ui/use-now";
import { ApplicationSheet } from "../application-sheet";
import { byUrgency } from "../urgency";
import { useApplications } from "../use-applications";
import { StaffApplicationCard } from "./staff-application-card";

interface StaffApplicationsProps {
  studentId: string;
  /** The application that a link or push named, which comes first. */
  focusId?: string;
}

export function StaffApplications({ studentId, focusId }: StaffApplicationsProps): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const query = useApplications(studentId);
  const offline = !useIsOnline();
  const [isStarting, setStarting] = useState(false);
  return (
    <QueryView query={query}>
      {(applications) => (
        <>
          {applications.length === 0 && (
            <EmptyState
              icon={IconRoute}
              title={t`No applications yet`}
              message={t`You or the student can start the first one.`}
            />
          )}
          {byUrgency(applications, "counsellor", now)
            .sort((a, b) => Number(b.id === focusId) - Number(a.id === focusId))
            .map((application, index) => (
              <StaffApplicationCard
                key={application.id}
                application={application}
                previous={applications.find(({ id }) => id === application.previous_application_id)}
                startsOpen={index === 0}
              />
            ))}
          <Button
            variant="secondary"
            icon={IconPlus}
            label={t`Start an application`}
            disabled={offline}
            onPress={() => setStarting(true)}
          />
          {isStarting && (
            <ApplicationSheet studentId={studentId} onClose={() => setStarting(false)} />
          )}
        </>
      )}
    </QueryView>
  );
}
