import type { Application } from "@overseas/domain/applications/application";
import type { ReactElement, ReactNode } from "react";
import { Divider } from "@/ui/divider";
import { Flag } from "@/ui/flag";
import { Heading } from "@/ui/heading";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { NextStepLine } from "./next-step-line";
import { StatusProgress } from "./status-progress";

/** The face of an application's card, the same for student and counsellor. */
export function ApplicationSummary({
  application,
  tag,
}: {
  application: Application;
  tag?: ReactNode;
}): ReactElement {
  const { institute, course, intake, next_step } = application;
  return (
    <>
      <Stack row>
        <Flag destination={institute.destination} />
        <Stack fill gap="xxs">
          <Heading>{institute.name}</Heading>
          <Text variant="caption" color="muted">
            {course} · {intake}
          </Text>
        </Stack>
      </Stack>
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
