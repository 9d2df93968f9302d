import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { chooseOffer } from "@overseas/domain/applications/endpoints";
import { type Choice, pendingChoice } from "@overseas/domain/applications/offer";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useApplicationChange } from "@/features/applications/use-application-change";
import { Button } from "@/ui/button";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { toastOutcome } from "@/ui/toast-outcome";
import { useIsOnline } from "@/ui/use-is-online";
import { useSteady } from "@/ui/use-steady";
import { useCounsellorName } from "./use-counsellor-name";

interface ChoiceButtonsProps {
  application: Application;
  /** Beside other offers' buttons, none of which leads. */
  amongOthers?: boolean;
}

/** Choose and Decline, or the student's answer and its Undo, until the counsellor acts on the offer. */
export function ChoiceButtons({
  application,
  amongOthers,
}: ChoiceButtonsProps): ReactElement | null {
  const { t } = useLingui();
  const offline = !useIsOnline();
  const counsellor = useCounsellorName();
  const current = useSteady(pendingChoice(application));
  const { id, status, institute } = application;
  const { name } = institute;
  const { mutateAsync } = useApplicationChange(chooseOffer, ({ body }) => ({
    applicationId: id,
    isIn: ({ offer }) => offer?.choice === body.choice,
  }));
  if (status !== "offer_received") return null;

  function answer(choice: Choice | null): Promise<void> {
    return toastOutcome(
      mutateAsync({ params: { id }, body: { choice } }),
      choice ? t`${counsellor} will take it from here` : t`You can choose again`,
    );
  }

  if (current) {
    return (
      <Stack row wrap gap="xs">
        {current === "accept" ? (
          <Tag icon={IconCheck} tone="green" label={t`You chose it`} />
        ) : (
          <Tag icon={IconX} label={t`You declined it`} />
        )}
        <Button
          compact
          variant="plain"
          label={t`Undo`}
          aria-label={t`Undo your answer to ${name}`}
          disabled={offline}
          onPress={() => answer(null)}
        />
      </Stack>
    );
  }
  return (
    <Stack row wrap gap="sm">
      <Button
        compact={amongOthers}
        variant={amongOthers ? "secondary" : "primary"}
        icon={IconCheck}
        label={amongOthers ? t`Choose` : t`Choose this offer`}
        aria-label={amongOthers ? t`Choose ${name}` : undefined}
        disabled={offline}
        onPress={() => answer("accept")}
        style={styles.choose}
      />
      <Button
        compact={amongOthers}
        variant={amongOthers ? "plain" : "secondary"}
        label={t`Decline`}
        aria-label={amongOthers ? t`Decline ${name}` : undefined}
        disabled={offline}
        onPress={() => answer("decline")}
        style={styles.decline}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ choose: { flexGrow: 6 }, decline: { flexGrow: 1 } });
