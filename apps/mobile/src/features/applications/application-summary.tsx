import type { Application } from "@overseas/domain/applications/application";
import type { ReactElement, ReactNode } from "react";
import { Flag } from "@/ui/flag";
import { Heading } from "@/ui/heading";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useIsCramped } from "@/ui/use-is-cramped";
import { ApplicationStanding } from "./application-standing";

/** The face of an application's card, the same for student and counsellor. */
export function ApplicationSummary({
  application,
  tag,
}: {
  application: Application;
  tag?: ReactNode;
}): ReactElement {
  const { institute, course, intake } = application;
  const beside = !useIsCramped();
  return (
    <>
      <Stack row={beside}>
        <Flag destination={institute.destination} />
        <Stack fill={beside} gap="xxs">
          <Heading>{institute.name}</Heading>
          <Text variant="caption" color="muted">
            {course} · {intake}
          </Text>
        </Stack>
      </Stack>
      <ApplicationStanding application={application} tag={tag} />
    </>
  );
}
