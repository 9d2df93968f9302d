import type { Application } from "@overseas/domain/applications/application";
import type { ReactElement, ReactNode } from "react";
import { Divider } from "@/ui/divider";
import { NextStepLine } from "./next-step-line";
import { StatusProgress } from "./status-progress";

interface ApplicationStandingProps {
  application: Application;
  /** Beside the status. */
  tag?: ReactNode;
}

/** How far an application has come, and what happens next. */
export function ApplicationStanding({ application, tag }: ApplicationStandingProps): ReactElement {
  const { next_step } = application;
  return (
    <>
      <StatusProgress application={application}>{tag}</StatusProgress>
      {next_step && (
        <>
          <Divider />
          <NextStepLine step={next_step} />
        </>
      )}
    </>
  );
}
