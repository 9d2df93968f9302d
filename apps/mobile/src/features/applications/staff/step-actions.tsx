import { t } from "@lingui/core/macro";
import { chaseStep } from "@overseas/domain/applications/endpoints";
import { choiceToConfirm, type Standing } from "@overseas/domain/applications/offer";
import { awaitsChoice, type GroupedStep } from "@overseas/domain/applications/urgency";
import type { ReactElement } from "react";
import { Button } from "@/ui/button";
import { Stack } from "@/ui/stack";
import { toastOutcome } from "@/ui/toast-outcome";
import type { Action } from "@/ui/touchable";
import { useIsOnline } from "@/ui/use-is-online";
import { dueDate } from "../steps/step-words";
import { useStepChange } from "../steps/use-step-change";
import { useApplicationChange } from "../use-application-change";
import type { SheetKind } from "./sheet-kind";
import type { SheetRequest } from "./staff-sheet";

interface Item extends GroupedStep {
  application: Standing & { institute: { name: string } };
  student: { id: string };
}

type ActionName =
  | "accept"
  | "withdraw"
  | "keep"
  | "not_done"
  | "confirm"
  | "remind"
  | "move"
  | "done"
  | "redate"
  | "chase";

function answersToClaim({ step, application }: Item): ActionName[] {
  if (step.kind !== "reply") return ["not_done", "confirm"];
  const choice = choiceToConfirm(step, application);
  // Confirming would take an offer that is not yet accepted off the Due list.
  if (!choice) return ["not_done", "move"];
  return choice === "accept" ? ["accept"] : ["keep", "withdraw"];
}

function actionsFor(item: Item): ActionName[] {
  const { group, step, application } = item;
  if (step.state === "claimed") return answersToClaim(item);
  const finish = step.usual_for === application.status ? "move" : "done";
  const main = step.owner === "student" ? "remind" : finish;
  if (group === "quiet") return [main, "chase"];
  const needsDate = group === "overdue" || (step.kind === "reply" && !step.due_on);
  return needsDate ? [main, "redate"] : [main];
}

function reminder({ group, step, application }: Item): string {
  const { text } = step;
  const institute = application.institute.name;
  // Nobody is urged to pay for an offer that they have not chosen.
  if (awaitsChoice(step, application)) return t`Have you decided on the offer from ${institute}?`;
  const date = dueDate(step);
  if (!date) return t`A reminder for ${institute}: “${text}”.`;
  return group === "overdue"
    ? t`A reminder for ${institute}: “${text}” was due on ${date}.`
    : t`A reminder for ${institute}: “${text}” is due on ${date}.`;
}

interface StepActionsProps {
  item: Item;
  onOpen: (request: SheetRequest) => void;
}

/** The one or two things that a counsellor most likely wants to do about an unfinished step. */
export function StepActions({ item, onOpen }: StepActionsProps): ReactElement {
  const { step, student } = item;
  const applicationId = step.application_id;
  const offline = !useIsOnline();
  const { edit, setState } = useStepChange(step);
  const chase = useApplicationChange(chaseStep, () => ({
    applicationId,
    isIn: ({ steps }) =>
      steps.some(({ id, chased_at }) => id === step.id && chased_at !== step.chased_at),
  }));

  const opens = (sheet: SheetKind) => (): void =>
    onOpen({ ...sheet, studentId: student.id, applicationId });
  const finish = (): Promise<void> => setState(step.state, "done");
  const reopen = (): Promise<void> => setState("done", "open");
  const draft = encodeURIComponent(reminder(item));

  const actions: Record<ActionName, Action & { label: string }> = {
    accept: { label: t`Accept`, onPress: opens({ kind: "move", to: "offer_accepted" }) },
    withdraw: { label: t`Withdraw`, onPress: opens({ kind: "move", to: "withdrawn" }) },
    keep: {
      label: t`Keep as spare`,
      onPress: () =>
        toastOutcome(
          edit({ owner: "counsellor", was: { owner: step.owner, state: step.state } }),
          t`Kept as a spare. The reply is now your step`,
        ),
    },
    not_done: { label: t`Not done`, onPress: opens({ kind: "not_done", step }) },
    confirm: { label: t`Confirm`, onPress: () => toastOutcome(finish(), t`Confirmed`) },
    remind: {
      label: t`Remind`,
      href: `/staff/students/${student.id}?section=messages&application_id=${applicationId}&draft=${draft}`,
    },
    move: { label: t`Move status`, onPress: opens({ kind: "move" }) },
    done: { label: t`Done`, onPress: () => toastOutcome(finish(), t`Marked as done`, reopen) },
    redate: {
      label: step.due_on ? t`New date` : t`Add a date`,
      onPress: opens({ kind: "edit_step", step }),
    },
    chase: {
      label: t`Chased today`,
      onPress: () =>
        toastOutcome(chase.mutateAsync({ params: { id: step.id } }), t`The wait starts again`),
    },
  };

  return (
    <Stack row wrap gap="sm" role="group" aria-label={step.text}>
      {actionsFor(item).map((name) => (
        <Button
          key={name}
          compact
          variant="secondary"
          // A message can wait in the outbox.
          disabled={offline && name !== "remind"}
          {...actions[name]}
        />
      ))}
    </Stack>
  );
}
