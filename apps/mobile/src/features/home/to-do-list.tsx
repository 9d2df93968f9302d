import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import type { GroupedStep } from "@overseas/domain/applications/urgency";
import { type ReactElement, useState } from "react";
import { ClockNote } from "@/features/applications/steps/clock-note";
import { Button } from "@/ui/button";
import { RowGroup } from "@/ui/row-group";
import { Stack } from "@/ui/stack";
import { ToDoStep } from "./to-do-step";

/** Of the steps with no date this week, more than this many fold away. An unanswered offer never does. */
const LATER_SHOWN = 4;

type AskedStep = GroupedStep & { application: Application };

interface ToDoListProps {
  /** Most pressing first. */
  steps: AskedStep[];
  documentRows: ReactElement[];
}

function rowsOf(steps: AskedStep[]): ReactElement[] {
  return steps.map(({ step, application }) => (
    <ToDoStep key={step.id} step={step} application={application} />
  ));
}

/** The steps due within a week, then the documents, which are wanted now but have no date, then the rest. */
export function ToDoList({ steps, documentRows }: ToDoListProps): ReactElement | null {
  const { t } = useLingui();
  const [showsAll, setShowsAll] = useState(false);
  if (steps.length + documentRows.length === 0) return null;
  const later = steps.filter(({ group }) => group === "later");
  const shown = later.filter(
    ({ step }, place) => showsAll || place < LATER_SHOWN || step.kind === "reply",
  );
  const folded = later.length - shown.length;
  return (
    <Stack gap="sm" role="group" aria-label={t`To do`}>
      <RowGroup>
        {[
          ...rowsOf(steps.filter(({ group }) => group !== "later")),
          ...documentRows,
          ...rowsOf(shown),
        ]}
        {folded > 0 && (
          <Button
            variant="plain"
            label={t`Show ${folded} more`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
      <ClockNote steps={steps.map(({ step }) => step)} />
    </Stack>
  );
}
