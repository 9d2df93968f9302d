import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import type { ReactElement } from "react";
import { Row } from "@/ui/row";
import type { Action } from "@/ui/touchable";
import { standingName } from "./status-words";

/** The closed application that this one follows, and those that follow it. */
export function otherTries(application: Application, all: readonly Application[]): Application[] {
  return all.filter(
    (other) =>
      other.id === application.previous_application_id ||
      other.previous_application_id === application.id,
  );
}

interface OtherTryRowProps extends Action {
  application: Application;
  other: Application;
}

export function OtherTryRow({ application, other, ...action }: OtherTryRowProps): ReactElement {
  const { t } = useLingui();
  const isLater = other.previous_application_id === application.id;
  return (
    <Row
      {...action}
      icon={IconHistory}
      tone="violet"
      title={isLater ? t`Applied again` : t`Earlier application`}
      subtitle={`${other.institute.name} · ${other.intake} · ${standingName(other)}`}
    />
  );
}
