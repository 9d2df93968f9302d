import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { isFinal } from "@overseas/domain/applications/status";
import { isUnfinished, type Step } from "@overseas/domain/applications/step";
import { agendaGroup } from "@overseas/domain/applications/urgency";
import type { ReactElement } from "react";
import { RowGroup } from "@/ui/row-group";
import { toastOutcome } from "@/ui/toast-outcome";
import { useSteady } from "@/ui/use-steady";
import { ClockNote } from "../steps/clock-note";
import { shownSteps } from "../steps/shown-steps";
import { stepCaption } from "../steps/step-caption";
import { StepRow, type Tick } from "../steps/step-row";
import { useStepChange } from "../steps/use-step-change";
import { useMoment } from "../use-moment";
import type { SheetKind } from "./sheet-kind";
import { StepActions } from "./step-actions";

interface StaffStepsProps {
  application: Application;
  studentName: string;
  onOpen: (sheet: SheetKind) => void;
}

export function StaffSteps({ application: latest, ...rest }: StaffStepsProps): ReactElement {
  const application = useSteady(latest);
  const steps = shownSteps(application, useMoment(), "counsellor");
  return (
    <>
      <RowGroup>
        {steps.map((step) => (
          <StaffStep key={step.id} step={step} application={application} {...rest} />
        ))}
      </RowGroup>
      <ClockNote steps={steps} />
    </>
  );
}

/** A claim has its own buttons, and a move finishes every usual step but the student's uploads. */
function useTick(step: Step, { status }: Application): Tick | undefined {
  const { t } = useLingui();
  const { setState } = useStepChange(step);
  const reopen = (): Promise<void> => setState("done", "open");
  if (isFinal(status)) return undefined;
  if (step.state === "done") {
    return { label: t`Reopen`, onPress: () => toastOutcome(reopen(), t`Reopened`) };
  }
  const awaitsMove = step.usual_for && (step.kind === "reply" || step.owner !== "student");
  if (step.state !== "open" || awaitsMove) return undefined;
  return {
    label: t`Mark as done`,
    onPress: () => toastOutcome(setState("open", "done"), t`Marked as done`, reopen),
  };
}

function StaffStep({
  step,
  application,
  studentName,
  onOpen,
}: StaffStepsProps & { step: Step }): ReactElement {
  const moment = useMoment();
  const tick = useTick(step, application);
  const group = agendaGroup(step, application, moment, "counsellor");
  const reader = { role: "counsellor", otherName: studentName } as const;
  const student = { id: application.student_id };
  return (
    <StepRow
      step={step}
      caption={stepCaption(step, application, reader, moment)}
      countsDown={group !== null}
      tick={tick}
      quiet={group === "quiet"}
      onPress={isUnfinished(step) ? () => onOpen({ kind: "edit_step", step }) : undefined}
    >
      {group && group !== "week" && group !== "later" && (
        <StepActions item={{ group, step, application, student }} onOpen={onOpen} />
      )}
    </StepRow>
  );
}
