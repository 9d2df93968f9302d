import { t } from "@lingui/core/macro";
import { isUnfinished, type Step } from "@overseas/domain/applications/step";
import type { Tick } from "@/features/applications/steps/step-row";
import { useStepChange } from "@/features/applications/steps/use-step-change";
import { toastOutcome } from "@/ui/toast-outcome";
import { useCounsellorName } from "./use-counsellor-name";

/** "I've done this", or its undoing, for a step of the student's. A reply is given by choosing or declining. */
export function useClaim(step: Step): Tick | undefined {
  const { setState } = useStepChange(step);
  const counsellor = useCounsellorName();
  if (step.owner !== "student" || step.kind === "reply" || !isUnfinished(step)) return undefined;

  const undo = (): Promise<void> => setState("claimed", "open");
  if (step.state === "claimed") {
    return { label: t`Undo`, onPress: () => toastOutcome(undo(), t`It is back on your list`) };
  }
  return {
    label: t`I've done this`,
    onPress: () => toastOutcome(setState("open", "claimed"), t`${counsellor} will check it`, undo),
  };
}
