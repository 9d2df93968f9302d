import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { agendaOf, isAskedOfStudent } from "@overseas/domain/applications/urgency";
import type { ReactElement } from "react";
import { useProfile } from "@/session/use-profile";
import { Flag } from "@/ui/flag";
import { Row } from "@/ui/row";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import type { Action } from "@/ui/touchable";
import { hasNews } from "./has-news";
import { StatusLine } from "./status-line";
import { choiceName, courseLine } from "./status-words";
import { DueTag } from "./steps/due-tag";
import { dueWords } from "./steps/step-words";
import { useMoment } from "./use-moment";

interface ApplicationRowProps extends Action {
  application: Application;
  selected?: boolean;
}

/** An application in three lines, so that six fit on a phone. */
export function ApplicationRow({ application, ...rest }: ApplicationRowProps): ReactElement {
  const { t } = useLingui();
  const { role } = useProfile();
  const isStudent = role === "student";
  const moment = useMoment();
  const steps = agendaOf([application], moment, role)
    .map(({ step }) => step)
    .filter((step) => !isStudent || isAskedOfStudent(step, application));
  const due = steps.find((step) => dueWords(step, moment.today));
  const hasClaim = steps.some(({ state, kind }) => state === "claimed" && kind !== "reply");
  const choice = choiceName(application);
  const { name, destination } = application.institute;
  return (
    <Row
      {...rest}
      title={name}
      subtitle={courseLine(application)}
      leading={<Flag destination={destination} width={28} />}
      trailing={null}
    >
      <Stack row wrap spread gap="xs">
        <StatusLine application={application} />
        {choice ? <Tag label={choice} /> : null}
        {hasClaim && <Tag tone="blue" label={t`To confirm`} />}
        {due && <DueTag step={due} />}
        {isStudent && hasNews(application) && <Tag tone="blue" label={t`New`} />}
      </Stack>
    </Row>
  );
}
