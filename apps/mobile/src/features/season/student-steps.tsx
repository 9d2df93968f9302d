import type { Application } from "@overseas/domain/applications/application";
import { isSpareReply } from "@overseas/domain/applications/offer";
import type { Step } from "@overseas/domain/applications/step";
import { awaitsChoice } from "@overseas/domain/applications/urgency";
import { type ReactElement, useState } from "react";
import { ClockNote } from "@/features/applications/steps/clock-note";
import { shownSteps } from "@/features/applications/steps/shown-steps";
import { stepCaption } from "@/features/applications/steps/step-caption";
import { StepRow } from "@/features/applications/steps/step-row";
import { useMoment } from "@/features/applications/use-moment";
import { Button } from "@/ui/button";
import { RowGroup } from "@/ui/row-group";
import { Sheet } from "@/ui/sheet";
import { useIsOnline } from "@/ui/use-is-online";
import { useSteady } from "@/ui/use-steady";
import { ChoiceButtons } from "./choice-buttons";
import { useClaim } from "./use-claim";
import { useCounsellorName } from "./use-counsellor-name";

export function StudentSteps({ application: latest }: { application: Application }): ReactElement {
  const application = useSteady(latest);
  const steps = shownSteps(application, useMoment(), "student");
  return (
    <>
      <RowGroup>
        {steps.map((step) => (
          <StudentStep key={step.id} step={step} application={application} />
        ))}
      </RowGroup>
      <ClockNote steps={steps} />
    </>
  );
}

/** Its words open a sheet that spells out what its mark does. */
function StudentStep({
  step,
  application,
}: {
  step: Step;
  application: Application;
}): ReactElement {
  const offline = !useIsOnline();
  const claim = useClaim(step);
  const reader = { role: "student", otherName: useCounsellorName() } as const;
  const caption = stepCaption(step, application, reader, useMoment());
  // The sheet has done its job once the step is in another state.
  const [openedAt, setOpenedAt] = useState<string>();
  const close = (): void => setOpenedAt(undefined);
  const isUnchosen = awaitsChoice(step, application) || isSpareReply(step, application);
  const hasAction = claim !== undefined || step.kind === "reply";
  return (
    <>
      <StepRow
        step={step}
        caption={caption}
        tick={claim}
        onPress={hasAction ? () => setOpenedAt(step.since) : undefined}
        countsDown={step.state === "open" && !isUnchosen}
      />
      <Sheet open={openedAt === step.since} title={step.text} subtitle={caption} onClose={close}>
        {claim ? (
          <Button {...claim} disabled={offline} />
        ) : (
          <ChoiceButtons application={application} />
        )}
      </Sheet>
    </>
  );
}
