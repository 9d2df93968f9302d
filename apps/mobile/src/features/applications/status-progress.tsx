import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { isFinal, STATUS_PATH } from "@overseas/domain/applications/status";
import type { ReactElement, ReactNode } from "react";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { StatusMeter } from "./status-meter";
import { stageReached, standingName } from "./status-words";

/** The meter and the status in words. `children` sit at the end of the words' line. */
export function StatusProgress({
  application,
  children,
}: {
  application: Application;
  children?: ReactNode;
}): ReactElement {
  const { t } = useLingui();
  const stage = stageReached(application);
  const total = STATUS_PATH.length;
  return (
    <Stack>
      <StatusMeter application={application} />
      <Stack row spread wrap gap="sm">
        <Text variant="strong">
          {standingName(application)}
          {!isFinal(application.status) && <Text color="muted"> · {t`${stage} of ${total}`}</Text>}
        </Text>
        {children}
      </Stack>
    </Stack>
  );
}
