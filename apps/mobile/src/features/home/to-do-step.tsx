import { t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { offerStep } from "@overseas/domain/applications/offer";
import type { Step } from "@overseas/domain/applications/step";
import { awaitsChoice, earliestFirst } from "@overseas/domain/applications/urgency";
import type { ReactElement } from "react";
import { StepRow } from "@/features/applications/steps/step-row";
import { dueDate } from "@/features/applications/steps/step-words";
import { useClaim } from "@/features/season/use-claim";

/** An unchosen offer's deposit is no to-do, so its date rides on the reply when it falls first. */
function earlierDeposit(step: Step, application: Application): string | undefined {
  const deposit = step.kind === "reply" ? offerStep(application, "deposit") : undefined;
  const date = deposit && awaitsChoice(deposit, application) && dueDate(deposit);
  if (!date || earliestFirst(deposit.due_on, step.due_on) > 0) return undefined;
  return t`if you choose it, deposit by ${date}`;
}

export function ToDoStep({
  step,
  application,
}: {
  step: Step;
  application: Application;
}): ReactElement {
  const caption = [application.institute.name, dueDate(step), earlierDeposit(step, application)];
  return (
    <StepRow
      step={step}
      caption={caption.filter(Boolean).join(" · ")}
      tick={useClaim(step)}
      href={`/applications/${application.id}`}
      countsDown
    />
  );
}
