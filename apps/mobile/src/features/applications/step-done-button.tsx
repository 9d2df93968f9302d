import { useLingui } from "@lingui/react/macro";
import { finishNextStep } from "@overseas/domain/applications/endpoints";
import type { NextStep } from "@overseas/domain/applications/next-step";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { useIsOnline } from "@/ui/use-is-online";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { errorMessage } from "@/ui/error-message";
import { useApplicationChange } from "./use-applications";
import { useClientId } from "@/session/use-client-id";

export function StepDoneButton({ id, step }: { id: string; step: NextStep }): ReactElement {
  const { t } = useLingui();
  const isStudent = useProfile().role === "student";
  const finish = useApplicationChange(finishNextStep);
  const idFor = useClientId();

  async function markDone(): Promise<void> {
    try {
      await finish.mutateAsync({ params: { id }, body: { id: idFor(step), text: step.text } });
      if (isStudent) toast.success(t`Your counsellor has been told`);
    } catch (error) {
      toast.error(errorMessage(error));
    }
  }

  return (
    <Button
      compact
      variant="secondary"
      icon={IconCheck}
      label={isStudent ? t`I've done this` : t`Close the step`}
      disabled={!useIsOnline()}
      onPress={markDone}
    />
  );
}
